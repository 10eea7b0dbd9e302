import type { ReactElement } from 'react';

import { RowLayout, type RowContentProps } from './RowLayout';
import { Sheet } from './Sheet';

export interface SheetAction extends RowContentProps {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the pressed action's `onPress`, which may open another sheet. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} layout="rows">
      {actions.map((action) => (
        <RowLayout
          key={action.label}
          {...action}
          isInSheet
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
