import { createServiceContext } from '../../src/services/ServiceContext';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { PreviewDependencies } from './createPreviewDependencies';
import { previewStorage } from './previewStorage';

export type ScenarioContext = PreviewDependencies & ServiceContext;

interface ScenarioModule {
  seedScenario: (context: ScenarioContext) => Promise<void>;
}

const SEEDED_KEY = 'isSeeded';

const scenarioModules = require.context('./scenarios', false, /\.ts$/);

export const SCENARIO_NAMES = scenarioModules.keys().map((key) => key.slice('./'.length, -'.ts'.length));

export function isScenarioSeeded(): boolean {
  return previewStorage.getItem(SEEDED_KEY) !== null;
}

/** Runs `scenarios/<name>.ts` against the preview's database. */
export async function seedScenario(dependencies: PreviewDependencies, name: string): Promise<void> {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, got "${name}"`);
  }
  const { database } = await createServiceContext(dependencies);
  await scenarioModules<ScenarioModule>(`./${name}.ts`).seedScenario({ ...dependencies, database });
  await database.close();
  previewStorage.setItem(SEEDED_KEY, 'true');
}
