import type { ListTemplate } from '../../constants/templates/defineItems';
import { updateSettings } from '../../db/queries/settings';
import { seedListTemplate } from '../lists/applyListTemplate';
import type { ServiceContext } from '../ServiceContext';

/** Fills the lists from `template`, or leaves them blank when it is null, and ends onboarding in the same commit. */
export function completeOnboarding(context: ServiceContext, template: ListTemplate | null): Promise<void> {
  return context.database.write(async (connection) => {
    if (template !== null) await seedListTemplate(connection, template);
    await updateSettings(connection, { isOnboarded: true });
  });
}
