import type { CloudCondition } from '../../standIns/cloud';
import type { ControlGroup } from '../controlPanel';
import type { PreviewDependencies } from '../createPreviewDependencies';
import { sendUnfinishedFinding, sendUnreadableChange } from '../demo/otherDevice';

export function createControls(dependencies: PreviewDependencies): ControlGroup[] {
  const { appLifecycle, cloud, cloudFiles } = dependencies;

  /** Sync runs at once when the app returns to the foreground. */
  const createAction = (change: () => unknown) => async (): Promise<void> => {
    appLifecycle.setState('background');
    await change();
    appLifecycle.setState('active');
  };
  const createConditionAction = (condition: CloudCondition) =>
    createAction(() => cloud.setCondition(condition));

  return [
    {
      title: 'Cloud storage',
      actions: {
        Working: createAction(() => {
          cloud.setCondition('available');
          return cloudFiles.showLateFiles();
        }),
        'Signed out': createConditionAction('signedOut'),
        Unreachable: createConditionAction('unreachable'),
        'Cloud full': createConditionAction('full'),
        'Slow cloud': createConditionAction('slow'),
        'Late files': createConditionAction('late'),
        'Other account': createAction(() => cloud.setAccount(dependencies.createId())),
        'Not set up (reloads)': () => {
          cloud.setCondition('notConfigured');
          window.location.reload();
        },
      },
    },
    {
      title: 'Another device sends',
      actions: {
        'A finding before its photo': createAction(() => sendUnfinishedFinding(dependencies)),
        'A damaged change': createAction(() => sendUnreadableChange(dependencies, 'damaged')),
        'A newer version’s change': createAction(() => sendUnreadableChange(dependencies, 'newer')),
      },
    },
  ];
}
