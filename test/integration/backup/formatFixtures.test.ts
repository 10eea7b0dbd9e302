import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createServiceContext } from '../../../src/services/ServiceContext';
import { restoreBackupFile } from '../../support/backupFiles';
import { createTestContext } from '../../support/createTestContext';
import { createTestDependencies } from '../../support/createTestDependencies';
import { readState, type State } from './support/readState';

const FIXTURES_DIRECTORY = join(__dirname, '../../fixtures/formats');

// `toMatchObject` lets a later version add fields, but not lose or change one.
describe.each(readdirSync(FIXTURES_DIRECTORY))('data of format %s', (name) => {
  const directory = join(FIXTURES_DIRECTORY, name);
  const expectedState = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8')) as Omit<
    State,
    'draft'
  >;

  test('the backup restores', async () => {
    const context = await createTestContext();

    await restoreBackupFile(context, join(directory, 'backup.zip'));

    expect(await readState(context)).toMatchObject(expectedState);
  });

  test('the database opens and migrates', async () => {
    const dependencies = await createTestDependencies();
    copyFileSync(join(directory, 'snagwren.db'), dependencies.databasePath);

    const context = await createServiceContext(dependencies);

    expect((await readState(context)).records).toMatchObject(expectedState.records);
  });
});
