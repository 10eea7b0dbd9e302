import Mic from 'lucide-react-native/icons/mic';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';

import type { FindingSummary } from '../../domain/findingSummary';
import { Thumbnail } from './Thumbnail';

export function FindingThumbnail({ finding }: { finding: FindingSummary }): ReactElement {
  return (
    <Thumbnail photo={finding.firstPhoto} icon={finding.voiceNoteSeconds === null ? TextAlignStart : Mic} />
  );
}
