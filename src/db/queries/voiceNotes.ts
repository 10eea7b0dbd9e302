import { and, isNull } from 'drizzle-orm';

import type { VoiceNote } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { voiceNotes } from '../schema';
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
