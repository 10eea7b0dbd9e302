import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { AppTextInput } from '../../components/ui/AppTextInput';
import { LIMITS } from '../../constants/limits';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { formatNumber } from '../../domain/formatQuantities';
import { useDraftText } from '../../hooks/useDraft';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStores } from '../../hooks/useStores';
import { useQueuedWrite } from './useQueuedWrite';

const MAX_VISIBLE_LINES = 3;
const VERTICAL_PADDING = 13;

/** It has no `maxLength`, which would cut a long paste without a word. Save refuses the excess instead. */
export function NoteField(): ReactElement {
  const text = useDraftText();
  const { setText } = useStores().draft.getState();
  const context = useServiceContext();
  const reportWrite = useQueuedWrite({
    errorMessage: 'Couldn’t store the note. Free up some space.',
  });
  const excessLength = (text?.trim().length ?? 0) - LIMITS.noteLength;

  return (
    <>
      <AppTextInput
        label="Note"
        placeholder="Type a note"
        value={text ?? ''}
        editable={text !== undefined}
        onChangeText={(nextText) => reportWrite(setText(context, nextText))}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
      />
      {excessLength > 0 && (
        <AppText role="alert" variant="caption" color="critical" style={styles.error}>
          A note can have up to {formatNumber(LIMITS.noteLength)} characters. Remove{' '}
          {formatNumber(excessLength)}.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: MAX_VISIBLE_LINES * typography.body.lineHeight + 2 * VERTICAL_PADDING,
    paddingHorizontal: 12,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  error: {
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.criticalTint,
  },
});
