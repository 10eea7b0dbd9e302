import { createTestDependencies } from '../../support/createTestDependencies';
import { openDatabase } from '../../../src/db/Database';
import { getUnreferencedImageKeys, getUnrenderedPhotos } from '../../../src/db/queries/derivedImages';

test('both scans look derived images up by file path', async () => {
  const executor = await (await createTestDependencies()).openSqlExecutor();
  const database = await openDatabase(executor);
  const executeStatement = jest.spyOn(executor, 'executeStatement');
  await database.read((connection) => getUnrenderedPhotos(connection, 1, 1));
  await database.read((connection) => getUnreferencedImageKeys(connection, [], 1));

  const plans = await Promise.all(
    executeStatement.mock.calls.map(([sql, parameters]) =>
      executor.executeStatement(`explain query plan ${sql}`, parameters),
    ),
  );

  const indexedLookup: unknown = expect.stringContaining('USING INDEX derived_images_file_path');
  expect(plans.map(String)).toEqual([indexedLookup, indexedLookup]);
});
