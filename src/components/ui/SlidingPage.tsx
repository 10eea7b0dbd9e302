import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PAGE_TURN_DURATION_MS } from '../../hooks/usePageTurn';

const SLIDE_DISTANCE = 80;

/** Slides in when it mounts: give it the page's ID as its `key`. With reduced motion it appears at once. */
export function SlidingPage({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: PAGE_TURN_DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={[styles.page, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
