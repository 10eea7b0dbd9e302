import { and, eq, isNull } from 'drizzle-orm';

import type { VoiceNote } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { findings, voiceNotes } from '../schema';
import { selectRecords } from './records';

/**
 * Returns the live voice notes of these findings, oldest first. A finding has one, or several when two phones
 * each added one before they synced.
 */
export function getVoiceNotes(connection: Connection, findingIds: readonly string[]): Promise<VoiceNote[]> {
  return selectRecords(connection, 'voiceNote', {
    where: and(isOneOf(voiceNotes.findingId, findingIds), isNull(voiceNotes.deletedAt)),
    orderBy: [voiceNotes.createdAt, voiceNotes.id],
  });
}

export type QueuedVoiceNote = Pick<VoiceNote, 'id' | 'findingId' | 'filePath' | 'durationSec'> & {
  attemptCount: number;
};

/** Returns the voice notes that this phone has to transcribe, oldest first. */
export function getQueuedVoiceNotes(connection: Connection, findingId?: string): Promise<QueuedVoiceNote[]> {
  return connection
    .select({
      id: voiceNotes.id,
      findingId: voiceNotes.findingId,
      filePath: voiceNotes.filePath,
      durationSec: voiceNotes.durationSec,
      attemptCount: findings.transcriptAttemptCount,
    })
    .from(findings)
    .innerJoin(voiceNotes, eq(voiceNotes.findingId, findings.id))
    .where(
      and(
        eq(findings.transcriptState, 'pending'),
        findingId === undefined ? undefined : eq(findings.id, findingId),
        isNull(findings.deletedAt),
        isNull(voiceNotes.deletedAt),
        eq(voiceNotes.isLocal, true),
      ),
    )
    .orderBy(voiceNotes.createdAt, findings.sequenceNumber);
}

/** Makes this phone responsible for transcribing a finding's voice notes. `updatedAt` does not change. */
export async function markVoiceNotesLocal(connection: Connection, findingId: string): Promise<void> {
  await connection
    .update(voiceNotes)
    .set({ isLocal: true })
    .where(and(eq(voiceNotes.findingId, findingId), eq(voiceNotes.isLocal, false)));
}
