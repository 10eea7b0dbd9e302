import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { getUserMessage, hasErrorCode } from '../../domain/errors';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useTask } from '../../hooks/useTask';
import { stageBackup, type StagedBackup } from '../../services/backup/stageBackup';
import { ProgressStep } from './ProgressStep';
import { StagedBackupSteps } from './StagedBackupSteps';
import { StepLayout } from './StepLayout';
import { RESTORE_TITLE } from './titles';

const UNCHANGED_TEXT = 'Nothing on this phone has changed.';

function describeFailure(error: unknown): { heading: string; detail: string } {
  const message = getUserMessage(error, 'Try again.');
  return hasErrorCode(error, 'backupUnreadable')
    ? {
        heading: message,
        detail: `The file is damaged, not fully downloaded, or not a Snagwren backup. ${UNCHANGED_TEXT}`,
      }
    : { heading: 'Can’t restore this backup', detail: `${message} ${UNCHANGED_TEXT}` };
}

export function RestoreBackupScreen(): ReactElement {
  const context = useServiceContext();
  const { state, startTask, resetTask } = useTask<StagedBackup>(context);
  const picking = useServiceMutation(({ documentPicker }) => documentPicker.pickDocument(), {
    onSuccess: (document) => {
      if (document) startTask((options) => stageBackup(context, document, options));
    },
    errorMessage: 'Couldn’t open your files. Try again.',
  });
  const chooseButton = (
    <Button
      icon={FolderOpen}
      label="Choose backup file"
      isLoading={picking.isPending}
      onPress={() => picking.mutate()}
    />
  );

  switch (state.status) {
    case 'idle':
      return (
        <StepLayout
          title={RESTORE_TITLE}
          icon={ArchiveRestore}
          heading="Bring your work back"
          detail="Choose a file named “Snagwren backup” with a date. You’ll see what is in it before anything on this phone is replaced."
          isCentered
          actions={chooseButton}
        />
      );
    case 'running':
      return (
        <ProgressStep
          title={RESTORE_TITLE}
          icon={ArchiveRestore}
          heading="Checking the backup"
          fraction={state.fraction}
          onCancel={resetTask}
        />
      );
    case 'failed':
      return (
        <StepLayout
          title={RESTORE_TITLE}
          icon={TriangleAlert}
          tone="critical"
          {...describeFailure(state.error)}
          isCentered
          actions={chooseButton}
        />
      );
    case 'succeeded':
      return <StagedBackupSteps backup={state.result} onStartOver={resetTask} />;
  }
}
