import type { ReactElement } from 'react';

import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { getListField, type Finding, type ListKind } from '../../domain/records';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { editFindings } from '../../services/findings/editFindings';
import { ListItemPickerSheet } from '../lists/ListItemPickerSheet';

interface FindingFieldSheetProps {
  finding: Finding;
  kind: ListKind;
  onClose: () => void;
}

/** Picks and saves one list field. Its title names the finding, for screens that show more than one. */
export function FindingFieldSheet({ finding, kind, onClose }: FindingFieldSheetProps): ReactElement {
  const field = getListField(kind);
  const editing = useServiceMutation((context, id: string | null) =>
    editFindings(context, [finding.id], { [field]: id }),
  );
  return (
    <ListItemPickerSheet
      kind={kind}
      title={`${LIST_KIND_LABELS[kind].title} for #${finding.sequenceNumber}`}
      selectedId={finding[field]}
      onSelect={(id) => editing.mutate(id)}
      onClose={onClose}
    />
  );
}
