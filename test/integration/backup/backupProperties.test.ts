import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { getRecordSetMediaPaths, type RecordSet } from '../../../src/domain/backup/format';
import { AppError } from '../../../src/domain/errors';
import { ENTITIES, type Finding } from '../../../src/domain/records';
import { createVisit } from '../../../src/services/visits/createVisit';
import { exportBackupFile, restoreBackupFile } from '../../support/backupFiles';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { applyMutation, mutationArbitrary, operationArbitrary } from './support/arbitraries';
import {
  readDocuments,
  readEntries,
  replaceDump,
  replaceManifest,
  writeEntries,
  writeTemporaryFile,
} from './support/editArchive';
import { readState, type State } from './support/readState';
import { seedContent } from './support/seedContent';

/** `BACKUP_RUN_FACTOR=20` runs twenty times as many cases. */
const RUN_FACTOR = Number(process.env.BACKUP_RUN_FACTOR ?? 1);
const SEED = 20261013;

jest.setTimeout(120_000 * RUN_FACTOR);

/** Resolves false for an `AppError`. Any other rejection fails the test. */
async function isAccepted(action: Promise<unknown>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

function sortRecords(records: RecordSet): RecordSet {
  for (const entity of ENTITIES) records[entity].sort((first, second) => (first.id < second.id ? -1 : 1));
  return records;
}

async function createFixture() {
  const source = await createTestContext();
  await seedContent(source);
  const sourceState = await readState(source);
  const archivePath = await exportBackupFile(source);
  const target = await createTestContext();
  await captureFinding(target, { photos: 1 });
  let oldState = await readState(target);

  /** Each case starts with something that the backup lacks, so that a restore is visible. */
  async function expectWholeOrRefused(path: string, getExpectedRecords: () => RecordSet): Promise<void> {
    if (!(await isAccepted(restoreBackupFile(target, path)))) {
      expect(await readState(target)).toEqual(oldState);
      return;
    }
    const records = getExpectedRecords();
    const checksums = [...getRecordSetMediaPaths(records)].map((mediaPath) => [
      mediaPath,
      sourceState.checksums[mediaPath],
    ]);
    const expectedState: State = {
      ...sourceState,
      records,
      checksums: Object.fromEntries(checksums) as State['checksums'],
    };
    expect(await readState(target)).toEqual(expectedState);
    await createVisit(target, { name: 'Current work' });
    oldState = await readState(target);
  }

  return {
    archivePath,
    entries: readEntries(archivePath),
    records: sourceState.records,
    expectWholeOrRefused,
  };
}

test('any history of edits survives a round trip', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { maxLength: 25, size: 'max' }), async (operations) => {
      const source = await createTestContext();
      const findings: Finding[] = [];
      for (const operation of operations) {
        await isAccepted(operation(source, findings));
        source.clock.advanceTime(60_000);
      }
      const target = await createTestContext();

      await restoreBackupFile(target, await exportBackupFile(source));

      const state = await readState(target);
      expect(state).toEqual(await readState(source));
      expect(Object.values(state.checksums)).not.toContain(null);
    }),
    { seed: SEED, numRuns: 15 * RUN_FACTOR },
  );
});

test('a mutated manifest is restored whole or refused', async () => {
  const { entries, records, expectWholeOrRefused } = await createFixture();

  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const { manifest } = readDocuments(entries);
      applyMutation(manifest, mutation);
      await expectWholeOrRefused(writeEntries(replaceManifest(entries, manifest)), () => records);
    }),
    { seed: SEED, numRuns: 60 * RUN_FACTOR },
  );
});

test('a mutated dump with a matching checksum is restored whole or refused', async () => {
  const { entries, expectWholeOrRefused } = await createFixture();

  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const { dump } = readDocuments(entries);
      applyMutation(dump, mutation);
      const mutatedEntries = replaceDump(entries, dump);
      await expectWholeOrRefused(writeEntries(mutatedEntries), () =>
        sortRecords(readDocuments(mutatedEntries).dump.records),
      );
    }),
    { seed: SEED, numRuns: 120 * RUN_FACTOR },
  );
});

test('an archive with a changed byte is restored whole or refused', async () => {
  const { archivePath, records, expectWholeOrRefused } = await createFixture();
  const bytes = readFileSync(archivePath);

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(bytes.length - 1)),
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const changedBytes = new Uint8Array(bytes).map((byte, index) =>
          index === offset ? byte ^ mask : byte,
        );
        await expectWholeOrRefused(writeTemporaryFile(changedBytes), () => records);
      },
    ),
    { seed: SEED, numRuns: 40 * RUN_FACTOR },
  );
});
