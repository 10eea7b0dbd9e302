import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies, sizes, typography } from '../../constants/theme';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** An input with the app's type and no frame. Use it instead of `TextInput`, above all in a sheet. */
export function AppTextInput({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  // In a sheet, `value` arrives one commit after the keystroke. Without `typedText` for that commit,
  // the native input would revert to the previous text and move the caret.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    setTypedText(null);
  }, [typedText]);

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={sizes.maxFontScale}
      {...inputProps}
      value={value === undefined ? undefined : (typedText ?? value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
