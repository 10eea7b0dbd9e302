import type { BottomTabBarProps, BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { TabParamList } from './routes';

const HIDDEN_STYLE = { display: 'none' } as const;

/** Removes the tab bar while `isHidden` is true and the calling tab screen is focused. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isHidden ? HIDDEN_STYLE : undefined });
  }, [navigation, isHidden]);
}

export function isTabBarHidden({ state, descriptors }: BottomTabBarProps): boolean {
  return descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle === HIDDEN_STYLE;
}
