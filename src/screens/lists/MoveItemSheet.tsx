import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';

interface MoveItemSheetProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
  onClose: () => void;
}

/** Reorders without a drag, for screen readers, gloves and long lists. */
export function MoveItemSheet({ name, index, itemCount, onMove, onClose }: MoveItemSheetProps): ReactElement {
  const actions = [
    { label: 'Move to top', icon: ArrowUpToLine, toIndex: 0 },
    { label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
    { label: 'Move to bottom', icon: ArrowDownToLine, toIndex: itemCount - 1 },
  ]
    .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < itemCount)
    .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => onMove(toIndex) }));

  return <ActionSheet title={`Move ${name}`} actions={actions} onClose={onClose} />;
}
