import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { VisitPickerSheet } from '../../components/visits/VisitPickerSheet';
import { useVisit } from '../../hooks/useVisits';

export function VisitRow({
  visitId,
  onChange,
}: {
  visitId: string;
  onChange: (visitId: string) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const visit = useVisit(visitId).data;
  return (
    <>
      <Row
        icon={ClipboardList}
        label="Visit"
        value={visit === null ? 'Choose a visit' : visit?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VisitPickerSheet
          title="Visit"
          selectedId={visitId}
          onSelect={(selectedId) => {
            setIsOpen(false);
            onChange(selectedId);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
