import { LIMITS } from '../../constants/limits';
import { getListItems } from '../../db/queries/listItems';
import { updateRecords } from '../../db/queries/records';
import { getQueuedVoiceNotes, markVoiceNotesLocal, type QueuedVoiceNote } from '../../db/queries/voiceNotes';
import { hasErrorCode } from '../../domain/errors';
import type { Finding } from '../../domain/records';
import { AUTOMATIC_WRITE } from '../../domain/updatedAt';
import { updateAndMatchFinding } from '../findings/rematchFindings';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

/** Apple advises no more than 100 phrases. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

/**
 * Applies `changes` and matches again. It writes nothing and resolves to false when `voiceNote` has left the
 * queue: the user typed a transcript, removed the voice note or deleted the finding.
 */
function updateIfQueued(
  context: ServiceContext,
  { id, findingId }: QueuedVoiceNote,
  changes: Partial<Finding>,
): Promise<boolean> {
  return context.database.write(async (connection) => {
    const queuedVoiceNotes = await getQueuedVoiceNotes(connection, findingId);
    if (!queuedVoiceNotes.some((voiceNote) => voiceNote.id === id)) return false;
    const finding = await requireRecord(connection, 'finding', findingId);
    await updateAndMatchFinding(connection, finding, changes, AUTOMATIC_WRITE);
    return true;
  });
}

type Recognition = { outcome: 'recognized'; text: string } | { outcome: 'failed' | 'suspended' };

/** A failure is `suspended` when the app was in the background meanwhile, where the system stops the recognizer. */
async function recognizeSpeech(
  context: ServiceContext,
  { filePath, durationSec }: QueuedVoiceNote,
): Promise<Recognition> {
  const listItems = await context.database.read(getListItems);
  const contextualStrings = listItems.slice(0, MAX_CONTEXTUAL_STRING_COUNT).map(({ name }) => name);
  const lifecycleStates = new Set([context.appLifecycle.getState()]);
  const unsubscribe = context.appLifecycle.subscribe((state) => lifecycleStates.add(state));
  try {
    const audioUri = context.fileStore.getUri(filePath);
    const { text } = await context.transcriber.transcribe(audioUri, { durationSec, contextualStrings });
    return { outcome: 'recognized', text: text.trim().slice(0, LIMITS.noteLength) };
  } catch (error) {
    if (!hasErrorCode(error, 'unavailable')) context.logError(error);
    return { outcome: lifecycleStates.has('background') ? 'suspended' : 'failed' };
  } finally {
    unsubscribe();
  }
}

/**
 * Makes one attempt. It is counted before it starts, so a recognizer that kills the process cannot do so forever.
 * Resolves to false when the system suspended the attempt, which then does not count.
 */
export async function transcribeVoiceNote(
  context: ServiceContext,
  voiceNote: QueuedVoiceNote,
): Promise<boolean> {
  const attemptCount = voiceNote.attemptCount + 1;
  if (attemptCount <= LIMITS.transcriptionAttempts) {
    if (!(await updateIfQueued(context, voiceNote, { transcriptAttemptCount: attemptCount }))) return true;
    const recognition = await recognizeSpeech(context, voiceNote);
    if (recognition.outcome === 'recognized') {
      const transcript = recognition.text === '' ? null : recognition.text;
      await updateIfQueued(context, voiceNote, { transcript, transcriptState: 'done' });
      return true;
    }
    if (recognition.outcome === 'suspended') {
      await updateIfQueued(context, voiceNote, { transcriptAttemptCount: voiceNote.attemptCount });
      return false;
    }
  }
  if (attemptCount >= LIMITS.transcriptionAttempts) {
    await updateIfQueued(context, voiceNote, { transcriptState: 'failed' });
  }
  return true;
}

/** "Try again": queues the finding on this phone with all its attempts restored. */
export function retryTranscription(context: ServiceContext, findingId: string): Promise<void> {
  return context.database.write(async (connection) => {
    const { transcriptState } = await requireRecord(connection, 'finding', findingId);
    if (transcriptState !== 'failed' && transcriptState !== 'pending') return;
    await markVoiceNotesLocal(connection, findingId);
    const changes = { transcriptState: 'pending', transcriptAttemptCount: 0 } as const;
    await updateRecords(connection, 'finding', [findingId], changes, AUTOMATIC_WRITE);
  });
}
