import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import { VisitPickerSheet } from '../../components/visits/VisitPickerSheet';
import type { Visit } from '../../domain/records';

interface VisitSwitcherProps {
  /** Null when Save would create a visit. */
  visit: Visit | null;
  onSelect: (visitId: string) => void;
}

/** Names the visit that Save will use, and changes it. */
export function VisitSwitcher({ visit, onSelect }: VisitSwitcherProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = visit?.name ?? 'New visit for today';
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={`Saving to ${name}`}
        variant="dark"
        hasDropdown
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VisitPickerSheet
          title="Save to visit"
          selectedId={visit?.id ?? null}
          canCreate
          onSelect={(visitId) => {
            setIsSheetOpen(false);
            onSelect(visitId);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
