import { getQueuedVoiceNotes, type QueuedVoiceNote } from '../../db/queries/voiceNotes';
import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { transcribeVoiceNote } from './transcribeVoiceNote';

/**
 * Transcribes queued voice notes one at a time. Each gets one attempt in a launch, and another when the user asks
 * for it or when a recognizer that was unavailable becomes available.
 */
export function createTranscriptionJob(
  context: ServiceContext,
  onActiveFindingChange: (findingId: string | null) => void,
): BackgroundJob {
  const attemptedIds = new Set<string>();
  let wasUnavailable = false;

  async function getNextVoiceNote(): Promise<QueuedVoiceNote | undefined> {
    const queue = await context.database.read((connection) => getQueuedVoiceNotes(connection));
    if (queue.length === 0) return undefined;
    // A failed check must not stop the attempt, which meets the same error and counts it.
    const availability = await context.transcriber.getAvailability().catch(context.logError);
    if (wasUnavailable && availability === 'available') attemptedIds.clear();
    wasUnavailable = availability !== 'available';
    return queue.find(({ id, attemptCount }) => attemptCount === 0 || !attemptedIds.has(id));
  }

  return {
    tables: ['findings', 'voice_notes'],
    runsOnForeground: true,
    async run(signal) {
      // The system suspends a backgrounded app, which would waste the attempt.
      while (!signal.aborted && context.appLifecycle.getState() !== 'background') {
        const voiceNote = await getNextVoiceNote();
        if (voiceNote === undefined) return;
        attemptedIds.add(voiceNote.id);
        onActiveFindingChange(voiceNote.findingId);
        try {
          const wasCounted = await transcribeVoiceNote(context, voiceNote);
          if (!wasCounted) attemptedIds.delete(voiceNote.id);
        } finally {
          onActiveFindingChange(null);
        }
      }
    },
  };
}
