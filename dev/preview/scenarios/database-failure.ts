import { sql } from 'drizzle-orm';

import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedDemo } from './demo';

/** The demo in a database that cannot be migrated: its tables exist, but its version says they do not. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedDemo(context);
  await context.database.write((connection) => connection.run(sql`pragma user_version = 0`));
}
