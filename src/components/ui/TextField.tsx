import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface TextFieldProps extends AppTextInputProps {
  error?: string | null;
  hint?: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
}

export function TextField({
  error,
  hint,
  isLabelHidden = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="captionMedium">{inputProps.label}</AppText>}
      <AppTextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <AppText role="alert" variant="caption" color="critical">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.critical },
});
