import { Children, type ReactElement, type ReactNode } from 'react';
import { I18nManager, Text, type TextProps } from 'react-native';

import { colors, sizes, typography, type ColorName } from '../../constants/theme';
import { isRightToLeft } from '../../domain/textDirection';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

/**
 * Aligns right-to-left text to the right, and other text to the start of the layout. React Native
 * does not align by script, and swaps `left` and `right` in a right-to-left layout.
 */
function getNaturalAlignment(children: ReactNode): 'left' | 'right' | undefined {
  if (I18nManager.isRTL) return 'left';
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  // A nested text must inherit its parent's alignment: the first span decides for the whole paragraph.
  return isRightToLeft(text) ? 'right' : undefined;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textAlign = align ?? getNaturalAlignment(textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? sizes.maxDisplayFontScale : sizes.maxFontScale}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign }, style]}
    />
  );
}
