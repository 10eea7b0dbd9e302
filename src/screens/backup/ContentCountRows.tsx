import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import type { ContentCounts } from '../../domain/backup/format';
import { formatNumber } from '../../domain/formatQuantities';

export function ContentCountRows({ title, counts }: { title: string; counts: ContentCounts }): ReactElement {
  return (
    <RowGroup title={title}>
      <Row icon={ClipboardList} label="Visits" value={formatNumber(counts.visitCount)} />
      <Row icon={Flag} label="Findings" value={formatNumber(counts.findingCount)} />
      <Row icon={Camera} label="Photos" value={formatNumber(counts.photoCount)} />
      <Row icon={Mic} label="Voice notes" value={formatNumber(counts.voiceNoteCount)} />
    </RowGroup>
  );
}
