import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import type { ContentCounts } from '../../domain/backup/format';
import { formatLongDate, formatTime } from '../../domain/formatDates';
import { formatCount } from '../../domain/formatQuantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhoneContent } from '../../hooks/usePhoneContent';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { StagedBackup } from '../../services/backup/stageBackup';
import { ContentCountRows } from './ContentCountRows';
import { MissingFileRows } from './MissingFileRows';
import { StepLayout } from './StepLayout';
import { RESTORE_TITLE } from './titles';

function describeReplacement({ visitCount, findingCount }: ContentCounts): string {
  const content =
    visitCount === 0
      ? ''
      : `, including ${formatCount(visitCount, 'visit')} and ${formatCount(findingCount, 'finding')}`;
  return `Your current data will be replaced${content}.`;
}

interface RestoreReviewStepProps {
  backup: StagedBackup;
  onConfirm: () => void;
}

export function RestoreReviewStep({ backup, onConfirm }: RestoreReviewStepProps): ReactElement {
  const locale = useServiceContext().getLocale();
  const navigation = useAppNavigation();
  const contentQuery = usePhoneContent();
  const [isConfirming, setIsConfirming] = useState(false);
  const { createdAt } = backup.manifest;
  const date = formatLongDate(createdAt, locale);

  return (
    <StepLayout
      title={RESTORE_TITLE}
      icon={ArchiveRestore}
      heading={`Backup from ${date}`}
      detail={`Made at ${formatTime(createdAt, locale)}. Checked and ready to restore.`}
      actions={
        <Button
          label="Restore this backup"
          disabled={!contentQuery.data}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryBoundary query={contentQuery}>
        {({ counts, hasDraft, settings }) => (
          <>
            {settings.isOnboarded && (
              <Banner
                tone="warning"
                message={describeReplacement(counts)}
                action={
                  counts.visitCount > 0
                    ? { label: 'Back it up first', onPress: () => navigation.navigate('ExportBackup') }
                    : undefined
                }
              />
            )}
            <ContentCountRows title="In this backup" counts={backup.counts} />
            <MissingFileRows files={backup.missingFiles} />
            {settings.syncOn && (
              <Banner
                icon={CloudOff}
                message="Restoring turns sync off. Nothing in your cloud storage is deleted."
              />
            )}
            {hasDraft && <Banner message="The unsaved finding in Capture is kept." />}
            {isConfirming && (
              <ConfirmSheet
                title="Replace the data on this phone?"
                message={`${describeReplacement(counts)} Only the backup from ${date} will remain. This can’t be undone.`}
                confirmLabel="Replace and restore"
                isDestructive={settings.isOnboarded}
                onConfirm={onConfirm}
                onClose={() => setIsConfirming(false)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </StepLayout>
  );
}
