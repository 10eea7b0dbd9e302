import { getVoiceNotes } from '../../../src/db/queries/voiceNotes';
import { voiceNotes } from '../../../src/db/schema';
import type { Finding } from '../../../src/domain/records';
import { editFindings } from '../../../src/services/findings/editFindings';
import { createListItem } from '../../../src/services/lists/editListItems';
import { retryTranscription } from '../../../src/services/transcription/transcribeVoiceNote';
import { createTranscriptionJob } from '../../../src/services/transcription/transcriptionJob';
import { editTranscript, removeVoiceNote } from '../../../src/services/voice/editVoiceNotes';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, relaunchTestContext, type TestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';
import { runJob } from '../../support/runJob';

let context: TestContext;
let finding: Finding;
beforeEach(async () => {
  context = await createTestContext();
  context.transcriber.setText('The gutter is leaking');
  finding = await captureFinding(context, { photos: 1, voiceNoteSeconds: 6 });
});

const readFinding = () => readRecord(context, 'finding', finding.id);
const readVoiceNotes = () => context.database.read((connection) => getVoiceNotes(connection, [finding.id]));

/** Returns the function that runs the job of one launch. */
function launchJob(): () => Promise<void> {
  const job = createTranscriptionJob(context, () => undefined);
  return () => runJob(job);
}

/** Starts a launch's run, and resolves once the recognizer is at work. */
async function startSlowRun(runJob = launchJob()): Promise<{ finishRun: () => Promise<void> }> {
  const { transcriber } = context;
  const requestCount = transcriber.requests.length;
  transcriber.gate.close();
  const run = runJob();
  while (transcriber.requests.length === requestCount) await new Promise(setImmediate);
  return {
    finishRun() {
      transcriber.gate.open();
      return run;
    },
  };
}

test('a transcript fills the fields as an automatic write', async () => {
  const roof = await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });
  context.clock.advanceTime(60_000);

  await launchJob()();

  const result = await readFinding();
  expect(result).toMatchObject({
    transcript: 'The gutter is leaking',
    transcriptState: 'done',
    areaId: roof.id,
  });
  expect(result.updatedAt).toBeLessThan(context.clock.getTime());
});

test('the recognizer gets the list names as hints', async () => {
  await createListItem(context, 'area', { name: 'Plant room' });

  await launchJob()();

  expect(context.transcriber.requests).toMatchObject([{ durationSec: 6, contextualStrings: ['Plant room'] }]);
});

test('a field that is set by hand during transcription keeps its value', async () => {
  await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });
  const porch = await createListItem(context, 'area', { name: 'Porch' });
  const { finishRun } = await startSlowRun();

  await editFindings(context, [finding.id], { areaId: porch.id });
  await finishRun();

  expect(await readFinding()).toMatchObject({ transcriptState: 'done', areaId: porch.id });
});

test('a transcript that the user types during transcription is not overwritten', async () => {
  const { finishRun } = await startSlowRun();

  await editTranscript(context, finding.id, 'My own words');
  await finishRun();

  expect(await readFinding()).toMatchObject({ transcript: 'My own words', transcriptState: 'done' });
});

test('a voice note that is removed during transcription leaves no transcript', async () => {
  const { finishRun } = await startSlowRun();

  for (const voiceNote of await readVoiceNotes()) await removeVoiceNote(context, voiceNote);
  await finishRun();

  expect(await readFinding()).toMatchObject({ transcript: null, transcriptState: 'none' });
});

test('a failure is not retried within one launch', async () => {
  context.transcriber.setFailing(true);
  const runJob = launchJob();

  await runJob();
  await runJob();

  expect(await readFinding()).toMatchObject({ transcriptState: 'pending', transcriptAttemptCount: 1 });
});

test('an attempt that fails in the background does not count, and runs again on return', async () => {
  context.transcriber.setFailing(true);
  await launchJob()();
  const runJob = launchJob();
  const { finishRun } = await startSlowRun(runJob);
  context.appLifecycle.setState('background');
  await finishRun();
  context.transcriber.setFailing(false);

  context.appLifecycle.setState('active');
  await runJob();

  expect(await readFinding()).toMatchObject({ transcriptState: 'done', transcriptAttemptCount: 2 });
});

test('three failed launches end in failed, in the Inbox, with the audio kept', async () => {
  context.transcriber.setFailing(true);

  for (let launch = 0; launch < 4; launch += 1) await launchJob()();

  expect(await readFinding()).toMatchObject({ transcriptState: 'failed', needsReview: true });
  expect(context.transcriber.requests).toHaveLength(3);
  expect(await context.fileStore.listDirectory('media/audio')).toHaveLength(1);
});

test('a process that is killed during each attempt fails after three', async () => {
  for (let launch = 0; launch < 3; launch += 1) {
    await startSlowRun();
    context = await relaunchTestContext(context);
  }

  await launchJob()();

  expect((await readFinding()).transcriptState).toBe('failed');
  expect(context.transcriber.requests).toHaveLength(3);
});

test('a retry by the user runs within the same launch', async () => {
  context.transcriber.setFailing(true);
  const runJob = launchJob();
  await runJob();
  context.transcriber.setFailing(false);

  await retryTranscription(context, finding.id);
  await runJob();

  expect((await readFinding()).transcriptState).toBe('done');
});

test('a recognizer that becomes available gets another attempt within the same launch', async () => {
  context.transcriber.setAvailability('modelMissing');
  const runJob = launchJob();
  await runJob();

  context.transcriber.setAvailability('available');
  await runJob();

  expect((await readFinding()).transcriptState).toBe('done');
});

test('a voice note from another phone is left to that phone', async () => {
  await context.database.write((connection) => connection.update(voiceNotes).set({ isLocal: false }));

  await launchJob()();

  expect(context.transcriber.requests).toEqual([]);
});

test('no attempt starts in the background', async () => {
  context.appLifecycle.setState('background');

  await launchJob()();

  expect((await readFinding()).transcriptAttemptCount).toBe(0);
});

test('a finding cannot lose the voice note that is its only content', async () => {
  finding = await captureFinding(context, { voiceNoteSeconds: 3 });

  const removals = (await readVoiceNotes()).map((voiceNote) => removeVoiceNote(context, voiceNote));

  await expect(Promise.all(removals)).rejects.toMatchObject({ code: 'findingEmpty' });
});
