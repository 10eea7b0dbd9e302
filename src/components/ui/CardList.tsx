import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

/** A long list of cards above a footer or the tab bar, with the screen's margins. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // FlashList would otherwise hold the first visible row in place, and so hide a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1.5}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
});
