import { LIMITS } from '../../../src/constants/limits';
import { GENERAL_BUILDING } from '../../../src/constants/templates/generalBuilding';
import { SNAGGING } from '../../../src/constants/templates/snagging';
import { getListItems } from '../../../src/db/queries/listItems';
import { countFindingsUsingItem } from '../../../src/db/queries/listItemUsage';
import { updateRecords } from '../../../src/db/queries/records';
import { getSettings } from '../../../src/db/queries/settings';
import type { Finding, ListItem } from '../../../src/domain/records';
import { AUTOMATIC_WRITE } from '../../../src/domain/updatedAt';
import { editFindings, setFindingsReviewed } from '../../../src/services/findings/editFindings';
import { applyListTemplate, seedListTemplate } from '../../../src/services/lists/applyListTemplate';
import { deleteListItem } from '../../../src/services/lists/deleteListItem';
import {
  createListItem,
  createListItems,
  moveListItem,
  updateListItem,
} from '../../../src/services/lists/editListItems';
import { rematchInbox } from '../../../src/services/lists/rematchInbox';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';

let context: Awaited<ReturnType<typeof createTestContext>>;

beforeEach(async () => {
  context = await createTestContext();
});

const readItems = (): Promise<readonly ListItem[]> => context.database.read(getListItems);
const readNames = async (): Promise<string[]> => (await readItems()).map((item) => item.name);
const readItem = async (id: string): Promise<ListItem | undefined> =>
  (await readItems()).find((item) => item.id === id);
const seedSnagging = (): Promise<void> =>
  context.database.write((connection) => seedListTemplate(connection, SNAGGING));

describe('templates', () => {
  test('onboarding gives items derived IDs and the oldest updatedAt', async () => {
    await seedSnagging();
    expect(await readItem('area-kitchen')).toMatchObject({ name: 'Kitchen', updatedAt: 0 });
  });

  test('applying a template twice adds nothing', async () => {
    expect(await applyListTemplate(context, SNAGGING)).toBe(SNAGGING.items.length);
    expect(await applyListTemplate(context, SNAGGING)).toBe(0);
  });

  test('an edited and renamed item is neither overwritten nor added again', async () => {
    await seedSnagging();
    const details = { name: 'Galley', keywords: ['pans'], color: '#DC2626', isDone: false };
    await updateListItem(context, 'area-kitchen', details);
    expect(await applyListTemplate(context, SNAGGING)).toBe(0);
    expect(await readItem('area-kitchen')).toMatchObject(details);
  });

  test('a name that the user added is not duplicated', async () => {
    await createListItem(context, 'area', { name: 'KITCHEN' });
    await applyListTemplate(context, SNAGGING);
    expect((await readNames()).filter((name) => /^kitchen$/i.test(name))).toEqual(['KITCHEN']);
  });

  test('a deleted item is revived by a write that beats its tombstone', async () => {
    await seedSnagging();
    await deleteListItem(context, 'area-kitchen');
    expect(await applyListTemplate(context, SNAGGING)).toBe(1);
    expect((await readItem('area-kitchen'))?.updatedAt).toBe(context.clock.getTime() + 1);
  });

  test('a second template leaves out the keywords that would tie', async () => {
    await applyListTemplate(context, GENERAL_BUILDING);
    await applyListTemplate(context, SNAGGING);
    expect((await readItem('owner-tiler'))?.keywords).toEqual(['tiling']);
  });
});

describe('editing', () => {
  test('an item is stored trimmed, with distinct keywords, and done only as a status', async () => {
    await createListItem(context, 'area', {
      name: ' Boot   room ',
      keywords: ['peg', ' ', 'Pegs'],
      isDone: true,
    });
    expect(await readItems()).toMatchObject([{ name: 'Boot room', keywords: ['peg'], isDone: false }]);
  });

  test.each([
    ['textRequired', { name: ' ' }],
    ['textTooLong', { name: 'x'.repeat(LIMITS.listItemNameLength + 1) }],
    ['duplicateName', { name: 'cafe' }],
    ['invalidKeywords', { name: 'Hall', keywords: Array.from({ length: 201 }, (_, index) => `k${index}`) }],
  ])('an invalid item is refused with %s', async (code, item) => {
    await createListItem(context, 'area', { name: 'Café' });
    await expect(createListItem(context, 'area', item)).rejects.toMatchObject({ code });
  });

  test('renaming to another item’s name is refused', async () => {
    await createListItem(context, 'area', { name: 'Hall' });
    const roof = await createListItem(context, 'area', { name: 'Roof' });
    await expect(updateListItem(context, roof.id, { ...roof, name: 'hall' })).rejects.toMatchObject({
      code: 'duplicateName',
    });
  });

  test('several items past the limit add none', async () => {
    const items = Array.from({ length: LIMITS.itemsPerList + 1 }, (_, index) => ({ name: `Room ${index}` }));
    await expect(createListItems(context, 'area', items)).rejects.toMatchObject({ code: 'listFull' });
    expect(await readItems()).toEqual([]);
  });

  test('a move is a user’s edit of the moved item only', async () => {
    await createListItems(context, 'area', [{ name: 'A' }, { name: 'B' }]);
    const { id, updatedAt } = await createListItem(context, 'area', { name: 'C' });
    context.clock.advanceTime(1000);
    await moveListItem(context, id, 0);
    expect((await readItems()).map((item) => [item.name, item.updatedAt - updatedAt])).toEqual([
      ['C', 1000],
      ['A', 1],
      ['B', 1],
    ]);
  });
});

describe('deleting', () => {
  let roofer: ListItem;
  let finding: Finding;

  beforeEach(async () => {
    roofer = await createListItem(context, 'owner', { name: 'Roofer' });
    finding = await captureFinding(context, { text: 'Slipped slate' });
    await editFindings(context, [finding.id], { ownerId: roofer.id, areaId: null });
    await setFindingsReviewed(context, [finding.id], true);
  });

  test('its findings lose the field and enter the Inbox', async () => {
    await deleteListItem(context, roofer.id);
    const expected = { ownerId: null, needsReview: true, reviewedAt: null, manualFields: ['areaId'] };
    expect(await readRecord(context, 'finding', finding.id)).toMatchObject(expected);
  });

  test('a finding in Recently deleted is not counted, but loses the field', async () => {
    await context.database.write((connection) =>
      updateRecords(connection, 'finding', [finding.id], { deletedAt: 1, trashedAt: 1 }, AUTOMATIC_WRITE),
    );
    expect(await context.database.read((connection) => countFindingsUsingItem(connection, roofer))).toBe(0);
    await deleteListItem(context, roofer.id);
    expect(await readRecord(context, 'finding', finding.id)).toMatchObject({ ownerId: null, deletedAt: 1 });
  });

  test('its pin is removed and other pins stay', async () => {
    await changeSettings(context, {
      pinnedFields: { visitId: null, values: { ownerId: roofer.id, areaId: 'hall' } },
    });
    await deleteListItem(context, roofer.id);
    expect((await context.database.read(getSettings)).pinnedFields?.values).toEqual({ areaId: 'hall' });
  });

  test('a failed write deletes nothing', async () => {
    context.disk.setDatabaseWritesFailing(true);
    await expect(deleteListItem(context, roofer.id)).rejects.toBeDefined();
    context.disk.setDatabaseWritesFailing(false);
    expect([await readNames(), (await readRecord(context, 'finding', finding.id))?.ownerId]).toEqual([
      ['Roofer'],
      roofer.id,
    ]);
  });
});

test('matching the Inbox again leaves fields set by hand and reviewed findings alone', async () => {
  const ids: string[] = [];
  for (let index = 0; index < 3; index += 1) ids.push((await captureFinding(context, { text: 'gutter' })).id);
  const hall = await createListItem(context, 'area', { name: 'Hall' });
  await editFindings(context, ids.slice(1, 2), { areaId: hall.id });
  await setFindingsReviewed(context, ids.slice(2), true);
  const roof = await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });

  expect(await rematchInbox(context)).toBe(1);
  const findings = await Promise.all(ids.map((id) => readRecord(context, 'finding', id)));
  expect(findings.map((finding) => finding.areaId)).toEqual([roof.id, hall.id, null]);
});
