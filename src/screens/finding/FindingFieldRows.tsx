import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { ListItemPickerSheet } from '../../components/lists/ListItemPickerSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getListField, LIST_KINDS, type Finding, type ListKind } from '../../domain/records';
import { useListItems } from '../../hooks/useListItems';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { editFindings, type FindingEdit } from '../../services/findings/editFindings';
import { ListFieldRow } from './ListFieldRow';

export function FindingFieldRows({ finding }: { finding: Finding }): ReactElement {
  const listItems = useListItems();
  const [openKind, setOpenKind] = useState<ListKind | null>(null);
  const editing = useServiceMutation((context, edit: FindingEdit) =>
    editFindings(context, [finding.id], edit),
  );

  return (
    <RowGroup>
      {LIST_KINDS.map((kind) => (
        <ListFieldRow
          key={kind}
          kind={kind}
          item={listItems.find((item) => item.id === finding[getListField(kind)])}
          isAutomatic={!finding.manualFields.includes(getListField(kind))}
          onPress={() => setOpenKind(kind)}
        />
      ))}
      <SwitchRow
        label="Critical"
        icon={TriangleAlert}
        isOn={finding.priority === 'critical'}
        onChange={(isCritical) => editing.mutate({ priority: isCritical ? 'critical' : 'normal' })}
      />
      {openKind !== null && (
        <ListItemPickerSheet
          kind={openKind}
          selectedId={finding[getListField(openKind)]}
          onSelect={(id) => editing.mutate({ [getListField(openKind)]: id })}
          onClose={() => setOpenKind(null)}
        />
      )}
    </RowGroup>
  );
}
