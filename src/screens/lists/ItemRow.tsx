import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ColorDot } from '../../components/ui/ColorDot';
import { Icon } from '../../components/ui/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import type { SharedKeyword } from '../../domain/lists/findSharedKeywords';
import type { ListItem } from '../../domain/records';
import { useServiceContext } from '../../hooks/useServiceContext';

const DRAG_DELAY_MS = 200;

/** More than fit on the row's one line. */
const PREVIEW_KEYWORD_COUNT = 16;

interface ItemRowProps {
  item: ListItem;
  sharedKeyword: SharedKeyword | undefined;
  onPress: () => void;
  /** A tap on the drag handle. Without it the row has no handle. */
  onMovePress: (() => void) | undefined;
}

export function ItemRow({ item, sharedKeyword, onPress, onMovePress }: ItemRowProps): ReactElement {
  const { haptics } = useServiceContext();
  const startDrag = useReorderableDrag();
  const keywords = item.keywords.slice(0, PREVIEW_KEYWORD_COUNT).join(', ') || 'No keywords';
  const warning = sharedKeyword && `Shares “${sharedKeyword.keyword}” with ${sharedKeyword.otherItemName}`;

  function handleLongPress(): void {
    haptics.playFeedback('impact');
    startDrag();
  }

  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        <AppPressable
          label={`Edit ${item.name}${item.isDone ? ', counts as done' : ''}`}
          accessibilityHint={warning}
          onPress={onPress}
          style={styles.main}
          pressedStyle={styles.pressed}
        >
          <ColorDot color={item.color} />
          <View style={styles.texts}>
            <View style={styles.title}>
              <AppText variant="bodyBold" style={styles.name}>
                {item.name}
              </AppText>
              {item.isDone && <Badge label="Done" tone="done" />}
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {keywords}
            </AppText>
            {warning !== undefined && (
              <AppText variant="captionMedium" color="open">
                {warning}
              </AppText>
            )}
          </View>
        </AppPressable>
        {onMovePress && (
          <AppPressable
            label={`Move ${item.name}`}
            onPress={onMovePress}
            onLongPress={handleLongPress}
            delayLongPress={DRAG_DELAY_MS}
            style={styles.handle}
            pressedStyle={styles.pressed}
          >
            <Icon icon={GripVertical} color="textSecondary" />
          </AppPressable>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: spacing.xs },
  card: { flexDirection: 'row', padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  handle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  pressed: { backgroundColor: colors.brandTintLight },
});
