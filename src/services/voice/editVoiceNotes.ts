import { LIMITS } from '../../constants/limits';
import { updateRecords } from '../../db/queries/records';
import { getVoiceNotes } from '../../db/queries/voiceNotes';
import type { DraftVoiceNote } from '../../domain/draft';
import { addManualFields } from '../../domain/manualFields';
import { assertVoiceNoteAbsent } from '../../domain/mediaLimits';
import type { Finding, TranscriptState, VoiceNote } from '../../domain/records';
import { createUserWrite } from '../../domain/updatedAt';
import { parseOptionalText } from '../../domain/validateText';
import { assertFindingKeepsContent } from '../findings/assertFindingKeepsContent';
import { updateAndMatchFinding } from '../findings/rematchFindings';
import { insertVoiceNote } from '../media/insertMedia';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

function getTranscriptReset(finding: Finding, transcriptState: TranscriptState): Partial<Finding> {
  const manualFields = finding.manualFields.filter((field) => field !== 'transcript');
  return { transcript: null, transcriptState, transcriptAttemptCount: 0, manualFields };
}

/** Gives a saved finding its voice note, and queues it for transcription. `voiceNote` comes from `storeAudioFile`. */
export function addVoiceNote(
  context: ServiceContext,
  findingId: string,
  voiceNote: DraftVoiceNote,
): Promise<void> {
  return context.database.write(async (connection) => {
    const finding = await requireRecord(connection, 'finding', findingId);
    assertVoiceNoteAbsent((await getVoiceNotes(connection, [findingId])).length > 0);
    const now = context.clock.getTime();
    await insertVoiceNote(connection, findingId, voiceNote, now);
    await updateAndMatchFinding(
      connection,
      finding,
      getTranscriptReset(finding, 'pending'),
      createUserWrite(now),
    );
  });
}

/** The transcript goes with the last voice note. The audio file stays until the record is purged. */
export function removeVoiceNote(
  context: ServiceContext,
  { id, findingId }: Pick<VoiceNote, 'id' | 'findingId'>,
): Promise<void> {
  return context.database.write(async (connection) => {
    const finding = await requireRecord(connection, 'finding', findingId);
    const now = context.clock.getTime();
    await updateRecords(connection, 'voiceNote', [id], { deletedAt: now }, createUserWrite(now));
    await assertFindingKeepsContent(connection, findingId);
    if ((await getVoiceNotes(connection, [findingId])).length > 0) return;
    await updateAndMatchFinding(
      connection,
      finding,
      getTranscriptReset(finding, 'none'),
      createUserWrite(now),
    );
  });
}

/** Stores the user's own transcript, which ends transcription for this voice note. */
export function editTranscript(context: ServiceContext, findingId: string, text: string): Promise<void> {
  return context.database.write(async (connection) => {
    const finding = await requireRecord(connection, 'finding', findingId);
    const transcript = parseOptionalText(text, 'The transcript', LIMITS.noteLength);
    // The field also saves as it unmounts, which follows the removal of the voice note.
    if (transcript === finding.transcript || finding.transcriptState === 'none') return;
    await updateAndMatchFinding(
      connection,
      finding,
      {
        transcript,
        transcriptState: 'done',
        manualFields: addManualFields(finding.manualFields, ['transcript']),
      },
      createUserWrite(context.clock.getTime()),
    );
  });
}
