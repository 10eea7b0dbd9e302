import type { TranscriberAvailability } from '../../../src/platform/Transcriber';
import type { ControlGroup } from '../controlPanel';
import type { PreviewDependencies } from '../createPreviewDependencies';

export function createControls({ recorder, transcriber }: PreviewDependencies): ControlGroup[] {
  function createTranscriberAction(availability: TranscriberAvailability, isFailing = false): () => void {
    return () => {
      transcriber.setAvailability(availability);
      transcriber.setFailing(isFailing);
      transcriber.gate.open();
    };
  }

  return [
    { title: 'Recording', actions: { 'Phone call': () => recorder.interruptRecording() } },
    {
      title: 'Transcription',
      actions: {
        Works: createTranscriberAction('available'),
        'Set text…': () => transcriber.setText(window.prompt('Text of the next transcripts') ?? ''),
        'Never ends': () => transcriber.gate.close(),
        Fails: createTranscriberAction('available', true),
        'No model': createTranscriberAction('modelMissing'),
        'No permission': createTranscriberAction('permissionNeeded'),
        'Unsupported language': createTranscriberAction('unsupportedLanguage'),
        'Unsupported phone': createTranscriberAction('unsupportedDevice'),
      },
    },
  ];
}
