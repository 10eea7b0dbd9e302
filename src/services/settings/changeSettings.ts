import { updateSettings } from '../../db/queries/settings';
import type { Settings } from '../../domain/settings';
import type { ServiceContext } from '../ServiceContext';

export function changeSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return context.database.write((connection) => updateSettings(connection, changes));
}
