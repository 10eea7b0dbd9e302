import fc from 'fast-check';

import { getListField, type ListFieldValues } from '../../../src/domain/records';
import { editFindings } from '../../../src/services/findings/editFindings';
import { editNote } from '../../../src/services/findings/editNote';
import { rematchInbox } from '../../../src/services/lists/rematchInbox';
import { createTranscriptionJob } from '../../../src/services/transcription/transcriptionJob';
import { editTranscript } from '../../../src/services/voice/editVoiceNotes';
import { captureFinding } from '../../support/captureFinding';
import { readRecord } from '../../support/readRecord';
import { REPORT_LIST_ITEMS } from '../../support/reportFixtures';
import { runJob } from '../../support/runJob';
import { createReviewContext } from './seedFindings';

const item = fc.constantFrom(...REPORT_LIST_ITEMS);
const text = fc
  .array(item, { maxLength: 4 })
  .map((items) => ['See', ...items.map(({ name }) => name)].join(' '));
const operation = fc.record({
  type: fc.constantFrom('setField', 'clearField', 'editNote', 'editTranscript', 'transcribe', 'rematch'),
  item,
  text,
});

test('a field set by hand never changes through note edits, transcripts and rematching', async () => {
  const context = await createReviewContext();
  const transcriptionJob = createTranscriptionJob(context, () => undefined);

  const property = fc.asyncProperty(text, fc.array(operation, { minLength: 6 }), async (note, operations) => {
    const { id } = await captureFinding(context, { text: note, voiceNoteSeconds: 3 });
    const expectedValues: Partial<ListFieldValues> = {};
    for (const { type, item, text } of operations) {
      if (type === 'setField' || type === 'clearField') {
        const edit = { [getListField(item.kind)]: type === 'setField' ? item.id : null };
        await editFindings(context, [id], edit);
        Object.assign(expectedValues, edit);
      }
      if (type === 'editNote') await editNote(context, id, text);
      if (type === 'editTranscript') await editTranscript(context, id, text);
      if (type === 'rematch') await rematchInbox(context);
      if (type === 'transcribe') {
        context.transcriber.setText(text);
        await runJob(transcriptionJob);
      }
      expect(await readRecord(context, 'finding', id)).toMatchObject(expectedValues);
    }
  });

  // The free plan allows 30 captures, and shrinking would need more.
  await fc.assert(property, { seed: 4, numRuns: 30, endOnFailure: true });
});
