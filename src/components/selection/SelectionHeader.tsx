import type { ReactElement } from 'react';

import { formatNumber } from '../../domain/formatQuantities';
import { useBackButton } from '../../hooks/useBackButton';
import type { FindingSelection } from '../../hooks/useFindingSelection';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { Button } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';

export function SelectionHeader({ selection }: { selection: FindingSelection }): ReactElement {
  useBackButton(selection.endSelection, useIsScreenFocused());
  return (
    <ScreenHeader
      title={`${formatNumber(selection.selectedIds.length)} selected`}
      leading="close"
      onBack={selection.endSelection}
      right={
        <Button
          label={selection.areAllSelected ? 'Select none' : 'Select all'}
          variant="ghost"
          onPress={selection.toggleAll}
        />
      }
    />
  );
}
