import { getDraft } from '../../../../src/db/queries/drafts';
import { selectRecords, TABLES_BY_ENTITY } from '../../../../src/db/queries/records';
import { getRecordSetMediaPaths, type RecordSet } from '../../../../src/domain/backup/format';
import type { Draft } from '../../../../src/domain/draft';
import { getDraftMediaPaths } from '../../../../src/domain/mediaPaths';
import { ENTITIES } from '../../../../src/domain/records';
import { getFileDigest } from '../../../../src/services/backup/fileDigest';
import type { ServiceContext } from '../../../../src/services/ServiceContext';

export interface State {
  records: RecordSet;
  draft: Draft;
  /** The MD5 of each file that a record or the draft names, or null when it is missing. */
  checksums: Record<string, string | null>;
}

/** Reads every record's content and every referenced file's checksum. */
export async function readState({ database, fileStore }: ServiceContext): Promise<State> {
  const recordEntries: [string, unknown][] = [];
  for (const entity of ENTITIES) {
    const orderBy = [TABLES_BY_ENTITY[entity].id];
    recordEntries.push([
      entity,
      await database.read((connection) => selectRecords(connection, entity, { orderBy })),
    ]);
  }
  const records = Object.fromEntries(recordEntries) as RecordSet;
  const draft = await database.read(getDraft);
  const checksums: State['checksums'] = {};
  for (const path of [...getRecordSetMediaPaths(records), ...getDraftMediaPaths(draft)]) {
    checksums[path] = (await getFileDigest(fileStore, path))?.md5 ?? null;
  }
  return { records, draft, checksums };
}
