/** Writes drizzle-kit's SQL files as one JSON module, which Metro and Jest can both import. */
import { writeFileSync } from 'node:fs';

import { readMigrationStatements, STATEMENTS_PATH } from './migrationFiles';

writeFileSync(STATEMENTS_PATH, `${JSON.stringify(readMigrationStatements(), null, 2)}\n`);
