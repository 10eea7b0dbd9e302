import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FindingThumbnail } from '../../components/findings/FindingThumbnail';
import { FindingTitle } from '../../components/findings/FindingTitle';
import { getReasonBadges } from '../../components/findings/reasonBadges';
import { AppPressable } from '../../components/ui/AppPressable';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { colors, radii, spacing } from '../../constants/theme';
import { getFindingTitle, type FindingSummary } from '../../domain/findingSummary';
import type { ListItem, ListKind } from '../../domain/records';
import { ReasonBadgeRow } from './ReasonBadgeRow';
import { SwipeActions } from './SwipeActions';

/** More badges than this take the card's full width, below the thumbnail. */
const MAX_INLINE_BADGE_COUNT = 2;

const ACCESSIBILITY_ACTIONS = [
  { name: 'markReviewed', label: 'Mark reviewed' },
  { name: 'open', label: 'Open' },
];

interface InboxRowProps {
  finding: FindingSummary;
  listItems: readonly ListItem[];
  /** Undefined while no selection is active. */
  isSelected: boolean | undefined;
  onOpen: (findingId: string) => void;
  onToggle: (findingId: string) => void;
  onMarkReviewed: (findingIds: string[], subject: string) => void;
  onPickField: (target: { finding: FindingSummary; kind: ListKind }) => void;
}

/** The card's own control lies behind its content, because a control cannot contain the badges' buttons. */
export const InboxRow = memo(function InboxRow(props: InboxRowProps): ReactElement {
  const { finding, listItems, isSelected, onOpen, onToggle, onMarkReviewed, onPickField } = props;
  const isSelecting = isSelected !== undefined;
  const badges = getReasonBadges(finding, listItems);
  const hasInlineBadges = badges.length <= MAX_INLINE_BADGE_COUNT;
  const reasons = badges.map(({ label, description = label }) => description);
  const openFinding = (): void => onOpen(finding.id);
  const toggleFinding = (): void => onToggle(finding.id);
  const markReviewed = (): void => onMarkReviewed([finding.id], `#${finding.sequenceNumber}`);

  // A mouse, unlike a finger, still presses the card when it is released after a swipe.
  const isSwiping = useRef(false);
  function handlePress(): void {
    if (isSelecting) toggleFinding();
    else if (!isSwiping.current) openFinding();
  }

  const badgeRow = (
    <ReasonBadgeRow
      badges={badges}
      sequenceNumber={finding.sequenceNumber}
      onPickField={isSelecting ? undefined : (kind) => onPickField({ finding, kind })}
    />
  );

  return (
    <SwipeActions
      findingId={finding.id}
      isEnabled={!isSelecting}
      onSwipingChange={(value) => {
        isSwiping.current = value;
      }}
      onMarkReviewed={markReviewed}
      onOpen={openFinding}
    >
      <Card style={styles.card}>
        <AppPressable
          label={[`#${finding.sequenceNumber} ${getFindingTitle(finding)}`, ...reasons].join(', ')}
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={handlePress}
          onLongPress={toggleFinding}
          accessibilityActions={isSelecting ? [] : ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'markReviewed' ? markReviewed() : openFinding()
          }
          style={[styles.control, isSelected && styles.highlighted]}
          pressedStyle={styles.highlighted}
        />
        <View style={styles.content}>
          <View aria-hidden style={styles.leading}>
            {isSelecting && <Checkbox isChecked={isSelected} />}
            <FindingThumbnail finding={finding} />
          </View>
          <View style={styles.texts}>
            <View aria-hidden style={styles.title}>
              <FindingTitle finding={finding} />
            </View>
            {hasInlineBadges && badgeRow}
          </View>
        </View>
        {!hasInlineBadges && badgeRow}
      </Card>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 10 },
  control: { ...StyleSheet.absoluteFill, borderRadius: radii.card },
  highlighted: { backgroundColor: colors.brandTintLight },
  content: { flexDirection: 'row', alignItems: 'center', gap: 12, pointerEvents: 'box-none' },
  leading: { flexDirection: 'row', alignItems: 'center', gap: 10, pointerEvents: 'none' },
  texts: { flex: 1, pointerEvents: 'box-none' },
  title: { pointerEvents: 'none' },
});
