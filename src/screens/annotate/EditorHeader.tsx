import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { spacing } from '../../constants/theme';
import type { EditorProps } from './EditorProps';

/** Three texts share the top row, which leaves the photo no room beyond this text size. */
const MAX_FONT_SCALE = 1.4;

interface EditorHeaderProps extends EditorProps {
  isEditable: boolean;
  isSaving: boolean;
  onCancel: () => void;
  onSave: () => void;
}

export function EditorHeader({
  state,
  dispatch,
  isEditable,
  isSaving,
  onCancel,
  onSave,
}: EditorHeaderProps): ReactElement {
  return (
    <>
      <View style={styles.titleRow}>
        <AppPressable label="Cancel" disabled={isSaving} onPress={onCancel} style={styles.textButton}>
          <AppText color="onDark" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Cancel
          </AppText>
        </AppPressable>
        <AppText role="heading" variant="heading" color="onDark" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Mark up
        </AppText>
        <AppPressable
          label="Save"
          disabled={isSaving || !isEditable}
          onPress={onSave}
          style={styles.textButton}
        >
          <AppText
            variant="bodyBold"
            color="accentOnDark"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            Save
          </AppText>
        </AppPressable>
      </View>
      {isEditable && (
        <View style={styles.historyRow}>
          <IconButton
            icon={Undo2}
            label="Undo"
            variant="dark"
            disabled={state.undoStack.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            variant="dark"
            disabled={state.redoStack.length === 0}
            onPress={() => dispatch({ type: 'redo' })}
          />
          <Chip
            label={state.isMarkupHidden ? 'Show markup' : 'Hide markup'}
            icon={state.isMarkupHidden ? Eye : EyeOff}
            variant="dark"
            isSelected={state.isMarkupHidden}
            onPress={() => dispatch({ type: 'toggleMarkup' })}
            style={styles.visibilityChip}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  textButton: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  historyRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  visibilityChip: { flexShrink: 1, marginStart: 'auto' },
});
