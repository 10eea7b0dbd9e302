/** Set SYNC_HISTORY_COUNT and SYNC_FIRST_SEED to run other histories than the quick set. */
import fc from 'fast-check';

import { putRecords } from '../../../src/db/queries/records';
import { getSettings } from '../../../src/db/queries/settings';
import { ENTITIES, type Finding } from '../../../src/domain/records';
import { buildListItem } from '../../support/buildListItem';
import type { TestContext } from '../../support/createTestContext';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createHistoryModel, DELETED, type HistoryModel } from './historyModel';
import { OPERATIONS } from './historyOperations';
import type { HistoryPhone, Step } from './historyStep';
import { createSyncingPhone, readRecords, readStatus, syncInOrder } from './phones';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 4);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEP_COUNT = 60;
const MAX_ROUND_COUNT = 12;
const DONE_STATUS = buildListItem('status', 'Fixed', { isDone: true });

type OperationName = keyof typeof OPERATIONS;

/** Even seeds start from work that all three phones hold, because few random steps would build it. */
const SHARED_START = (
  [
    ['capture', 0],
    ['capture', 0],
    ['startReinspection', 0],
    ['sync', 0],
    ['sync', 1],
    ['sync', 2],
  ] as const
).map(([name, phoneIndex]) => ({ name, phoneIndex, choice: 1, elapsedSeconds: 1 }));

const WEIGHTS: Partial<Record<OperationName, number>> = {
  sync: 13,
  capture: 5,
  syncUntilKilled: 3,
  editNote: 3,
  deleteFinding: 2,
  purgeFinding: 2,
  changeCondition: 2,
  startReinspection: 2,
  recordOutcome: 2,
  addResultPhoto: 2,
  deleteVisit: 2,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...(Object.keys(OPERATIONS) as OperationName[]).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  phoneIndex: fc.nat(2),
  choice: fc.nat(65_535),
  // No time passes in some steps, which makes equal `updatedAt` values common.
  elapsedSeconds: fc.nat(2),
});

async function createPhones(seed: number): Promise<HistoryPhone[]> {
  const account = createTemporaryDirectory();
  const ids = fc.sample(fc.uuid({ version: 4 }), { seed, numRuns: 1_000, unbiased: true });
  const phones: HistoryPhone[] = [];
  while (phones.length < 3) {
    const context = await createSyncingPhone(account, { createId: () => ids.pop() ?? '' });
    await context.database.write((connection) => putRecords(connection, 'listItem', [DONE_STATUS]));
    phones.push({ context, deviceId: (await context.database.read(getSettings)).deviceId });
  }
  return phones;
}

/** Returns each visit's and finding's label and `updatedAt`, by the model's key. */
async function readVersions(
  context: TestContext,
): Promise<Map<string, { label: string; updatedAt: number }>> {
  const versions = new Map<string, { label: string; updatedAt: number }>();
  for (const entity of ['visit', 'finding'] as const) {
    for (const record of await readRecords(context, entity)) {
      const content = 'name' in record ? record.name : (record.text ?? '');
      const label = record.deletedAt === null ? content : DELETED;
      versions.set(`${entity}/${record.id}`, { label, updatedAt: record.updatedAt });
    }
  }
  return versions;
}

async function expectExplainedVersions(context: TestContext, model: HistoryModel): Promise<void> {
  const unexplained = [...(await readVersions(context))].filter(
    ([key, { label, updatedAt }]) => !model.addObservedVersion(key, label, updatedAt),
  );
  expect(unexplained).toEqual([]);
}

/** Ends every outage, and syncs until a whole round writes nothing to the cloud. */
async function syncUntilIdle(contexts: TestContext[], model: HistoryModel): Promise<void> {
  for (const context of contexts) context.cloud.setCondition('available');
  await contexts[0]?.cloudFiles.showLateFiles();
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    for (const context of contexts) {
      context.cloud.calls.length = 0;
      await syncInOrder(context);
      await expectExplainedVersions(context, model);
    }
    if (!contexts.some(({ cloud }) => cloud.calls.some((call) => call.operation === 'writeText'))) return;
  }
  throw new Error(`The phones still write after ${MAX_ROUND_COUNT} rounds`);
}

/** Everything that the user can see outside Recently deleted. */
async function readLiveRecords(context: TestContext): Promise<object[]> {
  const records = [];
  for (const entity of ENTITIES) records.push(...(await readRecords(context, entity)));
  const liveRecords = records.filter((record) => record.deletedAt === null);
  const liveIds = new Set(liveRecords.map((record) => record.id));
  return liveRecords.filter((record) => !('findingId' in record) || liveIds.has(record.findingId));
}

async function expectConsistentFindings(context: TestContext, findings: Finding[]): Promise<void> {
  const parents = [...(await readRecords(context, 'visit')), ...(await readRecords(context, 'listItem'))];
  const liveIds = parents.filter((record) => record.deletedAt === null).map((record) => record.id);
  expect(liveIds).toEqual(
    expect.arrayContaining(findings.flatMap(({ visitId, ownerId }) => [visitId, ownerId ?? visitId])),
  );
  expect(new Set(findings.map((finding) => `${finding.visitId}#${finding.sequenceNumber}`)).size).toBe(
    findings.length,
  );
}

/** A live result has a live visit, and a live photo has a live result, wherever the finding is live. */
async function expectVisibleResults(context: TestContext, findings: Finding[]): Promise<void> {
  const isVisible = (record: { findingId: string; deletedAt: number | null }): boolean =>
    record.deletedAt === null && findings.some((finding) => finding.id === record.findingId);
  const visits = (await readRecords(context, 'visit')).filter((visit) => visit.deletedAt === null);
  const results = (await readRecords(context, 'reinspectionResult')).filter(isVisible);
  const photos = (await readRecords(context, 'photo')).filter(isVisible);
  expect([...visits, ...results].map((record) => record.id)).toEqual(
    expect.arrayContaining([
      ...results.map((result) => result.visitId),
      ...photos.flatMap((photo) => photo.reinspectionResultId ?? []),
    ]),
  );
}

async function expectMedia(
  context: TestContext,
  findings: Finding[],
  { model, checksums, findingIdsByMediaId, unpredictedMediaIds }: Omit<Step, 'phone' | 'label' | 'choice'>,
): Promise<void> {
  const media = [...(await readRecords(context, 'photo')), ...(await readRecords(context, 'voiceNote'))];
  for (const key of model.getKeys().filter((name) => /^(photo|voiceNote)\//.test(name))) {
    const id = key.slice(key.indexOf('/') + 1);
    if (
      unpredictedMediaIds.has(id) ||
      !findings.some((finding) => finding.id === findingIdsByMediaId.get(id))
    )
      continue;
    const record = media.find((candidate) => candidate.id === id);
    expect(model.getExpectedLabels(key)).toEqual(
      expect.arrayContaining([record?.deletedAt ? DELETED : record?.filePath]),
    );
    if (record?.deletedAt === null) {
      expect(await context.fileStore.getChecksum(record.filePath)).toBe(checksums.get(record.filePath));
    }
  }
}

const seeds = Array.from({ length: HISTORY_COUNT }, (_, index) => FIRST_SEED + index);

test.each(seeds)('three phones converge on the expected state (seed %i)', async (seed) => {
  const phones = await createPhones(seed);
  const history = {
    model: createHistoryModel(),
    checksums: new Map<string, string>(),
    findingIdsByMediaId: new Map<string, string>(),
    unpredictedMediaIds: new Set<string>(),
  };
  const randomSteps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  const steps = seed % 2 === 0 ? [...SHARED_START, ...randomSteps] : randomSteps;
  for (const [index, { name, phoneIndex, choice, elapsedSeconds }] of steps.entries()) {
    const phone = phones[phoneIndex] as HistoryPhone;
    for (const { context } of phones) context.clock.advanceTime(elapsedSeconds * 1_000);
    await OPERATIONS[name]({ ...history, phone, choice, label: `Step${index}` });
    await expectExplainedVersions(phone.context, history.model);
  }

  const contexts = phones.map((phone) => phone.context);
  await syncUntilIdle(contexts, history.model);

  const expectedRecords = await readLiveRecords(contexts[0] as TestContext);
  for (const context of contexts) {
    expect(await readStatus(context)).toMatchObject({ type: 'upToDate', damagedCount: 0 });
    expect(await readLiveRecords(context)).toEqual(expectedRecords);
    const versions = await readVersions(context);
    for (const key of history.model.getKeys().filter((name) => /^(visit|finding)\//.test(name))) {
      expect(history.model.getExpectedLabels(key)).toContain(versions.get(key)?.label);
    }
    const findings = (await readRecords(context, 'finding')).filter((finding) => finding.deletedAt === null);
    await expectConsistentFindings(context, findings);
    await expectVisibleResults(context, findings);
    await expectMedia(context, findings, history);
  }
});
