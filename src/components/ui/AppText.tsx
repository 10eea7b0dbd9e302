import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, sizes, typography, type ColorName } from '../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? sizes.maxDisplayFontScale : sizes.maxFontScale}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
