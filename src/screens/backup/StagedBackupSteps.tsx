import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { restoreBackup, type RestoreResult } from '../../services/backup/restoreBackup';
import { discardStagedBackup, type StagedBackup } from '../../services/backup/stageBackup';
import { ContentCountRows } from './ContentCountRows';
import { ProgressStep } from './ProgressStep';
import { RestoreReviewStep } from './RestoreReviewStep';
import { StepLayout } from './StepLayout';
import { RESTORE_TITLE } from './titles';

interface StagedBackupStepsProps {
  backup: StagedBackup;
  onStartOver: () => void;
}

/** The steps after validation: review, restore and its outcome. */
export function StagedBackupSteps({ backup, onStartOver }: StagedBackupStepsProps): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { state, startTask } = useTask<RestoreResult>(context);

  usePreventRemove(state.status === 'running', () =>
    showToast({ message: 'The backup is still being restored.', tone: 'info' }),
  );
  useEffect(() => () => void discardStagedBackup(context, backup), [context, backup]);

  switch (state.status) {
    case 'idle':
      return (
        <RestoreReviewStep
          backup={backup}
          onConfirm={() => startTask(({ onProgress }) => restoreBackup(context, backup, onProgress))}
        />
      );
    case 'running':
      return (
        <ProgressStep
          title={RESTORE_TITLE}
          icon={ArchiveRestore}
          heading="Restoring your work"
          fraction={state.fraction}
        />
      );
    case 'failed':
      return (
        <StepLayout
          title={RESTORE_TITLE}
          icon={TriangleAlert}
          tone="critical"
          heading="Couldn’t restore the backup"
          detail="Nothing on this phone has changed. Check that it has free space, then try again."
          isCentered
          actions={<Button label="Try again" onPress={onStartOver} />}
        />
      );
    case 'succeeded':
      return (
        <StepLayout
          title={RESTORE_TITLE}
          icon={CircleCheck}
          tone="done"
          heading="Backup restored"
          detail="Your work is on this phone, with its markup and lists."
          actions={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          {state.result.wasSyncOn && (
            <Banner
              icon={CloudOff}
              message="Sync is now off. Turn it on again in Settings to merge in newer work from your other devices."
            />
          )}
          <ContentCountRows title="On this phone" counts={backup.counts} />
        </StepLayout>
      );
  }
}
