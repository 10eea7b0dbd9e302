import { getListItems } from '../../../src/db/queries/listItems';
import { putRecords } from '../../../src/db/queries/records';
import { getSettings, updateSettings } from '../../../src/db/queries/settings';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { buildListItem } from '../../support/buildListItem';
import { createTestContext, relaunchTestContext } from '../../support/createTestContext';

async function failAfter(action) {
  await action;
  throw new Error('expected failure');
}

test('a write that throws is rolled back', async () => {
  const { database } = await createTestContext();

  const write = database.write((connection) => failAfter(updateSettings(connection, { captureCount: 5 })));

  await expect(write).rejects.toThrow('expected failure');
  expect((await database.read(getSettings)).captureCount).toBe(0);
});

test('a rollback leaves a concurrent write intact', async () => {
  const context = await createTestContext();

  await Promise.allSettled([
    context.database.write((connection) => failAfter(updateSettings(connection, { captureCount: 5 }))),
    changeSettings(context, { dailyReviewTime: '08:00' }),
  ]);

  expect(await context.database.read(getSettings)).toMatchObject({
    captureCount: 0,
    dailyReviewTime: '08:00',
  });
});

test('a commit notifies only the subscribers of the tables that it wrote', async () => {
  const context = await createTestContext();
  const notifiedTables = [];
  context.database.subscribe(['settings'], () => notifiedTables.push('settings'));
  context.database.subscribe(['findings'], () => notifiedTables.push('findings'));

  await changeSettings(context, { captureCount: 1 });

  expect(notifiedTables).toEqual(['settings']);
});

test('the list item cache drops rows that were rolled back', async () => {
  const { database } = await createTestContext();

  const write = database.write(async (connection) => {
    await putRecords(connection, 'listItem', [buildListItem('area', 'Roof')]);
    await failAfter(getListItems(connection));
  });

  await expect(write).rejects.toThrow('expected failure');
  expect(await database.read(getListItems)).toEqual([]);
});

test('a database from a newer version is refused', async () => {
  const context = await createTestContext();
  const executor = await context.openSqlExecutor();
  await executor.executeStatement('pragma user_version = 999', []);

  await expect(relaunchTestContext(context)).rejects.toMatchObject({ code: 'databaseTooNew' });
});
