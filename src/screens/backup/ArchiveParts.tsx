import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { formatFileSize } from '../../domain/formatQuantities';
import type { ArchiveFile } from '../../services/backup/writeArchive';

export const DELIVERY_ERROR_MESSAGE =
  'Couldn’t put the file there. Check for space, or choose somewhere else.';

export function ArchiveCard({ archive }: { archive: ArchiveFile }): ReactElement {
  return (
    <RowGroup>
      <Row icon={FileArchive} label={archive.fileName} description={formatFileSize(archive.size)} />
    </RowGroup>
  );
}

interface ArchiveActionsProps {
  isBusy: boolean;
  onSave: () => void;
  onShare: () => void;
}

export function ArchiveActions({ isBusy, onSave, onShare }: ArchiveActionsProps): ReactElement {
  return (
    <>
      <Button icon={FolderDown} label="Save to a folder" isLoading={isBusy} onPress={onSave} />
      <Button icon={Share} label="Share" variant="secondary" disabled={isBusy} onPress={onShare} />
    </>
  );
}
