import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/findings/StatusBadge';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Row';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import type { ListItem, ListKind } from '../../domain/records';

interface ListFieldRowProps {
  kind: ListKind;
  item: ListItem | undefined;
  /** True when matching, not the user, chose `item`. */
  isAutomatic: boolean;
  onPress: () => void;
}

export function ListFieldRow({ kind, item, isAutomatic, onPress }: ListFieldRowProps): ReactElement {
  const { title, singular } = LIST_KIND_LABELS[kind];
  const rowProps = { label: title, icon: LIST_KIND_ICONS[kind], onPress };

  if (item === undefined) {
    return (
      <Row
        {...rowProps}
        accessibilityLabel={`${title}, not set`}
        accessory={<Badge label={`Add ${singular}`} tone="add" />}
      />
    );
  }
  return (
    <Row
      {...rowProps}
      accessibilityLabel={`${title}, ${item.name}${isAutomatic ? ', automatic' : ''}`}
      value={kind === 'status' ? undefined : item.name}
      accessory={
        <>
          {isAutomatic && <Badge label="Auto" tone="info" icon={Sparkles} />}
          {kind === 'status' && <StatusBadge status={item} />}
        </>
      }
    />
  );
}
