import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColorDot } from '../../components/ui/ColorDot';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { LIMITS } from '../../constants/limits';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { findTopListItems } from '../../domain/matchListItems';
import { LIST_KINDS, type ListItem } from '../../domain/records';

const MAX_NAMED_TIES = 4;

interface TryNoteSheetProps {
  listItems: readonly ListItem[];
  onClose: () => void;
}

function MatchRow({ label, topItems }: { label: string; topItems: readonly ListItem[] }): ReactElement {
  const [item] = topItems;
  if (item === undefined) return <Row label={label} value="No match" valueTone="muted" />;
  if (topItems.length === 1) {
    return <Row label={label} value={item.name} accessory={<ColorDot color={item.color} />} />;
  }
  const names = topItems.slice(0, MAX_NAMED_TIES).map(({ name }) => name);
  if (topItems.length > names.length) names.push('others');
  return (
    <Row label={label} value="Left empty" valueTone="muted" description={`Could be ${names.join(' or ')}`} />
  );
}

export function TryNoteSheet({ listItems, onClose }: TryNoteSheetProps): ReactElement {
  const [note, setNote] = useState('');
  const topIdsByKind = findTopListItems(note, listItems);

  return (
    <Sheet title="Try a note" onClose={onClose}>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Type a note to see what it would fill in"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
        autoFocus
        multiline
        style={styles.note}
      />
      <RowGroup>
        {LIST_KINDS.map((kind) => (
          <MatchRow
            key={kind}
            label={LIST_KIND_LABELS[kind].title}
            topItems={listItems.filter((item) => topIdsByKind[kind].includes(item.id))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, maxHeight: 120 },
});
