import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqlExecutor } from './deviceSqlExecutor';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['roof', 2]] })),
    finalizeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return statement;
}

test('binds the parameters and returns raw rows', async () => {
  const statement = mockStatement();
  const executor = await openDeviceSqlExecutor();

  const rows = await executor.executeStatement('select ?, ?', ['roof', 2]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['roof', 2]);
  expect(rows).toEqual([['roof', 2]]);
});

test('finalizes a statement that fails', async () => {
  const statement = mockStatement();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const executor = await openDeviceSqlExecutor();

  await expect(executor.executeStatement('delete from visits', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
