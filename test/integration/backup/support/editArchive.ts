import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  DUMP_FILE_NAME,
  MANIFEST_FILE_NAME,
  type Dump,
  type Manifest,
} from '../../../../src/domain/backup/format';
import { createTemporaryDirectory } from '../../../support/temporaryDirectory';

export type Entries = Record<string, Uint8Array>;

export function readEntries(archivePath: string): Entries {
  return unzipSync(new Uint8Array(readFileSync(archivePath)));
}

export function writeTemporaryFile(bytes: Uint8Array, fileName = 'edited.zip'): string {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, bytes);
  return path;
}

export function writeEntries(entries: Entries, fileName?: string): string {
  return writeTemporaryFile(zipSync(entries), fileName);
}

export function readDocuments(entries: Entries): { manifest: Manifest; dump: Dump } {
  const parseEntry = (name: string): unknown => JSON.parse(strFromU8(entries[name] ?? new Uint8Array()));
  return { manifest: parseEntry(MANIFEST_FILE_NAME) as Manifest, dump: parseEntry(DUMP_FILE_NAME) as Dump };
}

export function replaceManifest(entries: Entries, manifest: unknown): Entries {
  return { ...entries, [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(manifest)) };
}

/** Updates the manifest's digest too, so that validation reaches the records. */
export function replaceDump(entries: Entries, dump: unknown): Entries {
  const bytes = strToU8(JSON.stringify(dump));
  const digest = { size: bytes.length, md5: createHash('md5').update(bytes).digest('hex') };
  return replaceManifest(
    { ...entries, [DUMP_FILE_NAME]: bytes },
    { ...readDocuments(entries).manifest, dump: digest },
  );
}
