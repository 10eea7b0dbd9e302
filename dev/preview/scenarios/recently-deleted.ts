import { millisecondsInDay } from 'date-fns/constants';

import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import type { ScenarioContext } from '../seedScenario';
import { seedScenario as seedDemo } from './demo';

/** The demo with deletions of several ages, and a backup that is overdue. */
export async function seedScenario(context: ScenarioContext): Promise<void> {
  await seedDemo(context);
  const getTimeDaysAgo = (dayCount: number): number => context.clock.getTime() - dayCount * millisecondsInDay;
  const getPastContext = (dayCount: number): ScenarioContext => ({
    ...context,
    clock: { ...context.clock, getTime: () => getTimeDaysAgo(dayCount) },
  });
  await deleteFinding(getPastContext(26), 'roof-survey-2');
  await deleteVisit(getPastContext(9), 'roof-survey');
  await deleteFinding(getPastContext(2), 'plot-14-3');
  await deleteFinding(context, 'plot-14-7');
  await changeSettings(context, { lastBackupAt: getTimeDaysAgo(23) });
}
