import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackupStatus } from '../../hooks/useBackupStatus';

export function BackupRows(): ReactElement {
  const navigation = useAppNavigation();
  const status = useBackupStatus().data;
  return (
    <>
      <Row
        icon={Download}
        label="Export backup"
        value={status?.ageText}
        valueTone="muted"
        onPress={() => navigation.navigate('ExportBackup')}
      />
      <Row
        icon={ArchiveRestore}
        label="Restore backup"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
      <Row icon={Trash2} label="Recently deleted" onPress={() => navigation.navigate('RecentlyDeleted')} />
    </>
  );
}

export function BackupPrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const status = useBackupStatus().data;
  if (!status?.isDue) return null;
  return (
    <Banner
      icon={Download}
      message={
        status.hasBackup ? 'Your recent work isn’t in a backup yet.' : 'Your work isn’t in a backup yet.'
      }
      action={{ label: 'Back up now', onPress: () => navigation.navigate('ExportBackup') }}
    />
  );
}
