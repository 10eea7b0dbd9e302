import type { ControlGroup } from '../controlPanel';
import { clearPreviewStorage } from '../previewStorage';
import { SCENARIO_NAMES } from '../seedScenario';

function createOpenAction(query: string): () => void {
  return () => {
    window.parent.location.search = query;
  };
}

async function resetData(): Promise<void> {
  await clearPreviewStorage();
  location.reload();
}

export function createControls(): ControlGroup[] {
  const scenarioActions = SCENARIO_NAMES.map((name) => [name, createOpenAction(`scenario=${name}`)] as const);
  return [
    {
      title: 'Scenario (each keeps its own data)',
      actions: {
        'No scenario': createOpenAction(''),
        ...Object.fromEntries(scenarioActions),
        'Reset this one': resetData,
      },
    },
  ];
}
