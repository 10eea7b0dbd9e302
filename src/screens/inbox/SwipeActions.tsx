import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { colors, radii, spacing } from '../../constants/theme';

const ACTION_WIDTH = 124;
/** The panel extends under the card's rounded corners. */
const CARD_OVERLAP = radii.card * 2;
const START_OVERLAP = { marginStart: -CARD_OVERLAP, paddingStart: CARD_OVERLAP };
const END_OVERLAP = { marginEnd: -CARD_OVERLAP, paddingEnd: CARD_OVERLAP };

function ActionPanel(props: { label: string; icon: LucideIcon; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.panel, props.style]}>
      <Icon icon={props.icon} color="onDark" />
      <AppText variant="captionBold" color="onDark" align="center">
        {props.label}
      </AppText>
    </View>
  );
}

const renderReviewedPanel = (): ReactElement => (
  <ActionPanel label="Mark reviewed" icon={Check} style={styles.reviewed} />
);
const renderOpenPanel = (): ReactElement => (
  <ActionPanel label="Open" icon={ArrowRight} style={styles.open} />
);

interface SwipeActionsProps {
  findingId: string;
  isEnabled: boolean;
  /** False is reported after the events of the release have been handled. */
  onSwipingChange: (isSwiping: boolean) => void;
  onMarkReviewed: () => void;
  onOpen: () => void;
  children: ReactNode;
}

/** Releasing a swipe past half of its panel runs the action. */
export function SwipeActions(props: SwipeActionsProps): ReactElement {
  const { findingId, isEnabled, onSwipingChange, onMarkReviewed, onOpen, children } = props;
  const swipeable = useRef<SwipeableMethods>(null);
  const isOpen = useRef(false);

  // The list recycles this row for another finding while it is still open.
  useLayoutEffect(() => {
    swipeable.current?.reset();
    // `reset` leaves the tap-to-close gesture enabled, which on a phone would cancel every press of the row.
    if (isOpen.current) swipeable.current?.close();
  }, [findingId]);

  function endSwipe(): void {
    setTimeout(() => onSwipingChange(false));
  }

  function handleClose(): void {
    isOpen.current = false;
    endSwipe();
  }

  function handleRelease(direction: SwipeDirection): void {
    isOpen.current = true;
    endSwipe();
    if (direction === SwipeDirection.RIGHT) onMarkReviewed();
    else onOpen();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={renderReviewedPanel}
      renderRightActions={renderOpenPanel}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={handleRelease}
      onSwipeableWillClose={handleClose}
      onSwipeableOpen={() => swipeable.current?.close()}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible', marginBottom: 10 },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: ACTION_WIDTH + CARD_OVERLAP,
    borderRadius: radii.card,
  },
  // `Swipeable` keeps each panel on the same physical side in a right-to-left layout.
  reviewed: { ...(I18nManager.isRTL ? START_OVERLAP : END_OVERLAP), backgroundColor: colors.done },
  open: { ...(I18nManager.isRTL ? END_OVERLAP : START_OVERLAP), backgroundColor: colors.brand },
});
