import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back in the navigator. */
  onBack?: () => void;
  right?: ReactNode;
  isDark?: boolean;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  right,
  isDark = false,
}: ScreenHeaderProps): ReactElement {
  const navigation = use(NavigationContext);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? ChevronLeft : X}
            label={leading === 'back' ? 'Back' : 'Close'}
            variant={isDark ? 'ghostDark' : 'light'}
            isDirectional
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        )}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          color={isDark ? 'onDark' : 'text'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={sizes.maxDisplayFontScale}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.row, paddingHorizontal: spacing.xs },
  // Equal widths centre the title; a wider action takes its room from the title.
  side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, minWidth: 72 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
