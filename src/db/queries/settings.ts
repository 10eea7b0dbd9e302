import type { Settings } from '../../domain/settings';
import type { Connection } from '../Database';
import { settings, SINGLETON_ID } from '../schema';

/** Creates the settings row with its defaults, unless it exists. */
export async function initializeSettings(connection: Connection, deviceId: string): Promise<void> {
  await connection.insert(settings).values({ id: SINGLETON_ID, deviceId }).onConflictDoNothing();
}

export async function getSettings(connection: Connection): Promise<Settings> {
  const [row] = await connection.select().from(settings);
  if (row === undefined) throw new Error('The settings table has no row: call initializeSettings first');
  return row;
}

export async function updateSettings(connection: Connection, changes: Partial<Settings>): Promise<void> {
  await connection.update(settings).set(changes);
}
