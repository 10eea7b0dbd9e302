import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { LIMITS } from '../../constants/limits';
import { colors, sizes, spacing } from '../../constants/theme';
import type { PastedItem, SkipReason } from '../../domain/lists/parsePastedList';

const SKIP_MESSAGES: Record<SkipReason, string> = {
  heading: 'Skipped: looks like a heading',
  mailText: 'Skipped: looks like a greeting or signature',
  exists: 'Skipped: already in this list',
  nameTooLong: `Skipped: a name can have up to ${LIMITS.listItemNameLength} characters`,
  keywordTooLong: `Skipped: a keyword can have up to ${LIMITS.shortTextLength} characters`,
  tooManyKeywords: `Skipped: an item can have up to ${LIMITS.keywordsPerItem} keywords`,
};

export function PastedItemRow({ item: { name, keywords, skipReason } }: { item: PastedItem }): ReactElement {
  const detail = skipReason ? SKIP_MESSAGES[skipReason] : keywords.join(', ');
  return (
    <View accessible style={styles.row}>
      <Icon icon={skipReason ? Minus : Plus} color={skipReason ? 'open' : 'done'} size={sizes.iconSmall} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={skipReason ? 'textSecondary' : 'text'} numberOfLines={2}>
          {name}
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" color={skipReason ? 'open' : 'textSecondary'} numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
});
