import { LIMITS } from '../../constants/limits';
import { createUserWrite } from '../../domain/updatedAt';
import { parseOptionalText } from '../../domain/validateText';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import { assertFindingKeepsContent } from './assertFindingKeepsContent';
import { updateAndMatchFinding } from './rematchFindings';

/** Replaces a finding's typed note, and matches the fields that were not set by hand again. */
export function editNote(context: ServiceContext, findingId: string, note: string): Promise<void> {
  return context.database.write(async (connection) => {
    const text = parseOptionalText(note, 'The note', LIMITS.noteLength);
    const finding = await requireRecord(connection, 'finding', findingId);
    if (text === finding.text) return;
    await updateAndMatchFinding(connection, finding, { text }, createUserWrite(context.clock.getTime()));
    await assertFindingKeepsContent(connection, findingId);
  });
}
