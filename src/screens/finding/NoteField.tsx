import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DiscardChangesGuard } from '../../components/ui/DiscardChangesGuard';
import { TextField } from '../../components/ui/TextField';
import { typography } from '../../constants/theme';
import type { Finding } from '../../domain/records';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { editNote } from '../../services/findings/editNote';

export function NoteField({ finding }: { finding: Finding }): ReactElement {
  const note = useAutosavedText(finding.text ?? '', (context, text) => editNote(context, finding.id, text));
  return (
    <>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Add a note"
        multiline
        style={styles.note}
        {...note}
      />
      <DiscardChangesGuard hasChanges={note.error !== null} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { ...typography.lead, minHeight: 76 },
});
