/** Fails when the schema has a change with no migration, or `statements.json` is older than the SQL files. */
import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';

import { MIGRATIONS_DIRECTORY, readMigrationStatements, STATEMENTS_PATH } from './migrationFiles';

const COPY_DIRECTORY = '.cache/migrations';

rmSync(COPY_DIRECTORY, { recursive: true, force: true });
cpSync(MIGRATIONS_DIRECTORY, COPY_DIRECTORY, { recursive: true });

// drizzle-kit exits with 0 after most errors, so only its message shows success.
const { stdout, stderr } = spawnSync(
  'drizzle-kit',
  [
    'generate',
    '--dialect=sqlite',
    '--casing=snake_case',
    '--schema=src/db/schema.ts',
    `--out=${COPY_DIRECTORY}`,
  ],
  { encoding: 'utf8' },
);
if (!stdout.includes('No schema changes')) {
  throw new Error(
    `src/db/schema.ts differs from its migrations. Run "npm run db:generate".\n${stdout}${stderr}`,
  );
}

if (
  JSON.stringify(JSON.parse(readFileSync(STATEMENTS_PATH, 'utf8'))) !==
  JSON.stringify(readMigrationStatements())
) {
  throw new Error(`${STATEMENTS_PATH} differs from the SQL files. Run "npm run db:generate".`);
}
console.log('Migrations are current');
