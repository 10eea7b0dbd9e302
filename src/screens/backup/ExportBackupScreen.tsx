import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { getUserMessage } from '../../domain/errors';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePhoneContent } from '../../hooks/usePhoneContent';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTask } from '../../hooks/useTask';
import { exportBackup, type ExportedBackup } from '../../services/backup/exportBackup';
import { ContentCountRows } from './ContentCountRows';
import { ExportDeliveryStep } from './ExportDeliveryStep';
import { ProgressStep } from './ProgressStep';
import { StepLayout } from './StepLayout';
import { EXPORT_TITLE } from './titles';

function ExportIntroStep({ onStart }: { onStart: () => void }): ReactElement {
  const contentQuery = usePhoneContent();
  const { formatRelativeDateTime } = useDateFormat();
  return (
    <StepLayout
      title={EXPORT_TITLE}
      icon={Download}
      heading="Keep a copy of your work"
      detail="One file holds your visits, findings, photos, markup, voice notes and lists."
      actions={<Button label="Create backup" onPress={onStart} />}
    >
      <QueryBoundary errorMessage="Couldn’t count what’s on this phone." query={contentQuery}>
        {({ counts, hasDraft, settings: { lastBackupAt } }) => (
          <>
            {hasDraft && (
              <Banner
                tone="warning"
                message="The unsaved finding in Capture is left out. Save it first to include it."
              />
            )}
            <RowGroup>
              <Row
                icon={History}
                label="Last backup"
                value={lastBackupAt === null ? 'Never' : formatRelativeDateTime(lastBackupAt)}
              />
            </RowGroup>
            <ContentCountRows title="On this phone" counts={counts} />
          </>
        )}
      </QueryBoundary>
    </StepLayout>
  );
}

export function ExportBackupScreen(): ReactElement {
  const context = useServiceContext();
  const { state, startTask, resetTask } = useTask<ExportedBackup>(context);
  const startExport = (): void => startTask((options) => exportBackup(context, options));

  switch (state.status) {
    case 'idle':
      return <ExportIntroStep onStart={startExport} />;
    case 'running':
      return (
        <ProgressStep
          title={EXPORT_TITLE}
          icon={Download}
          heading="Creating your backup"
          fraction={state.fraction}
          onCancel={resetTask}
        />
      );
    case 'failed':
      return (
        <StepLayout
          title={EXPORT_TITLE}
          icon={TriangleAlert}
          tone="critical"
          heading="Couldn’t create the backup"
          detail={getUserMessage(state.error, 'Your work is still on this phone, unchanged.')}
          isCentered
          actions={<Button label="Try again" onPress={startExport} />}
        />
      );
    case 'succeeded':
      return <ExportDeliveryStep backup={state.result} />;
  }
}
