import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { recordBackup, saveBackup, shareArchive } from '../../services/backup/deliverArchive';
import { discardExport, type ExportedBackup } from '../../services/backup/exportBackup';
import { ArchiveActions, ArchiveCard, DELIVERY_ERROR_MESSAGE } from './ArchiveParts';
import { MissingFileRows } from './MissingFileRows';
import { StepLayout } from './StepLayout';
import { EXPORT_TITLE } from './titles';

const READY_SUMMARY = {
  icon: FolderDown,
  heading: 'Now save it somewhere safe',
  detail: 'Choose a cloud drive or a computer, so the backup outlives this phone.',
};
const SAVED_SUMMARY = {
  icon: CircleCheck,
  tone: 'done',
  heading: 'Backup saved',
  detail: 'To get your work back on any phone, choose this file in Restore backup.',
} as const;
const UNRESTORABLE_SUMMARY = {
  icon: FolderDown,
  heading: 'File saved',
  detail: 'It opens on a computer, but doesn’t count as a backup.',
};

export function ExportDeliveryStep({ backup }: { backup: ExportedBackup }): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [stage, setStage] = useState<'ready' | 'confirmingShare' | 'saved'>('ready');
  const wasSharedRef = useRef(false);
  const saving = useServiceMutation(saveBackup, {
    onSuccess: (isSaved) => setStage(isSaved ? 'saved' : 'ready'),
    errorMessage: DELIVERY_ERROR_MESSAGE,
  });
  const sharing = useServiceMutation(shareArchive, {
    onSuccess: () => setStage('confirmingShare'),
    errorMessage: DELIVERY_ERROR_MESSAGE,
  });
  const recording = useServiceMutation(recordBackup, { onSuccess: () => setStage('saved') });

  usePreventRemove(saving.isPending, () =>
    showToast({ message: 'The backup is still being saved.', tone: 'info' }),
  );
  useEffect(
    () => () => {
      // The app that received a shared file may still be reading it. The next launch deletes it.
      if (!wasSharedRef.current) discardExport(context).catch(context.logError);
    },
    [context],
  );

  function shareBackup(): void {
    wasSharedRef.current = true;
    sharing.mutate(backup);
  }

  const isSaved = stage === 'saved';
  const savedSummary = backup.isRestorable ? SAVED_SUMMARY : UNRESTORABLE_SUMMARY;
  return (
    <StepLayout
      title={EXPORT_TITLE}
      {...(isSaved ? savedSummary : READY_SUMMARY)}
      actions={
        isSaved ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <ArchiveActions
            isBusy={saving.isPending}
            onSave={() => saving.mutate(backup)}
            onShare={shareBackup}
          />
        )
      }
    >
      {!backup.isRestorable && (
        <Banner
          tone="error"
          message="This file holds all your work, but one item in it is damaged, so this version of Snagwren can’t restore it. Keep your earlier backup too, and don’t remove the app."
        />
      )}
      <ArchiveCard archive={backup} />
      <MissingFileRows files={backup.missingFiles} />
      <Banner message="The file has no password. Anyone who has it can see your findings and photos." />
      {stage === 'confirmingShare' && (
        <ConfirmSheet
          title="Did the backup arrive?"
          message="Snagwren can’t see whether sharing finished. Check that the file is where you sent it."
          confirmLabel="Yes, it’s saved"
          cancelLabel="Not yet"
          isLoading={recording.isPending}
          onConfirm={() => recording.mutate(backup)}
          onClose={() => setStage('ready')}
        />
      )}
    </StepLayout>
  );
}
