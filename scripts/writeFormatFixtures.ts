/** Writes a backup and a database of the current format to `test/fixtures/formats/<name>`. */
import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createServiceContext } from '../src/services/ServiceContext';
import { readState } from '../test/integration/backup/support/readState';
import { seedContent } from '../test/integration/backup/support/seedContent';
import { exportBackupFile } from '../test/support/backupFiles';
import { runCleanups } from '../test/support/cleanup';
import { createNodeDependencies } from '../test/support/createNodeDependencies';
import { createTemporaryDirectory } from '../test/support/temporaryDirectory';

async function writeFixtures(name: string | undefined): Promise<void> {
  if (name === undefined) throw new Error('Usage: npm run fixtures -- <name>');
  const outputDirectory = join('test/fixtures/formats', name);
  if (existsSync(outputDirectory))
    throw new Error(`"${outputDirectory}" exists, and a fixture never changes`);

  const dependencies = await createNodeDependencies(createTemporaryDirectory());
  const context = { ...dependencies, database: (await createServiceContext(dependencies)).database };
  await seedContent(context);
  const archivePath = await exportBackupFile(context);
  const { records, checksums } = await readState(context);
  // Closing moves the write-ahead log into the database file.
  await context.database.close();

  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync(archivePath, join(outputDirectory, 'backup.zip'));
  copyFileSync(dependencies.databasePath, join(outputDirectory, 'snagwren.db'));
  writeFileSync(
    join(outputDirectory, 'expected.json'),
    `${JSON.stringify({ records, checksums }, null, 2)}\n`,
  );
}

void writeFixtures(process.argv[2]).finally(runCleanups);
