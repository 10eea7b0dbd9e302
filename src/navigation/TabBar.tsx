import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../components/ui/AppPressable';
import { AppText } from '../components/ui/AppText';
import { BottomBar } from '../components/ui/BottomBar';
import { Icon } from '../components/ui/Icon';
import { colors, contentColumn, fontFamilies, radii, spacing } from '../constants/theme';
import { useInboxCount } from '../hooks/useInboxCount';
import type { TabParamList } from './routes';

const TAB_ICONS = { Visits: ClipboardList, Inbox, Reports: FileText, Settings };
const MAX_BADGE_COUNT = 99;
/** Five labels share the width of the display. */
const MAX_LABEL_SCALE = 1.25;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const inboxCount = useInboxCount();

  function renderTab(name: keyof TabParamList, badgeCount = 0): ReactElement {
    const route = state.routes[state.index];
    const isFocused = route?.name === name;
    const color = isFocused ? 'brand' : 'textSecondary';

    function handlePress(): void {
      // `useScrollToTop` listens for this event on the focused tab.
      if (isFocused) navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      else navigation.navigate(name);
    }

    return (
      <AppPressable
        role="tab"
        label={badgeCount > 0 ? `${name}, ${badgeCount} to review` : name}
        aria-selected={isFocused}
        onPress={handlePress}
        style={styles.tab}
      >
        <View>
          <Icon icon={TAB_ICONS[name]} color={color} />
          {badgeCount > 0 && (
            <View style={styles.badgeAnchor}>
              <View style={styles.badge}>
                <AppText variant="badge" color="onDark" allowFontScaling={false}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </AppText>
              </View>
            </View>
          )}
        </View>
        <AppText
          variant="tab"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={isFocused && styles.focusedLabel}
        >
          {name}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <BottomBar style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {renderTab('Visits')}
        {renderTab('Inbox', inboxCount)}
        <AppPressable
          role="tab"
          label="Capture"
          aria-selected={false}
          onPress={() => navigation.navigate('Capture')}
          style={[styles.tab, styles.raisedTab]}
        >
          <View style={styles.captureCircle}>
            <Icon icon={Camera} color="onDark" size={26} />
          </View>
          <AppText
            variant="tab"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            Capture
          </AppText>
        </AppPressable>
        {renderTab('Reports')}
        {renderTab('Settings')}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: 6 },
  raisedTab: { marginTop: -22 },
  focusedLabel: { fontFamily: fontFamilies.bold },
  captureCircle: { padding: 15, borderRadius: radii.pill, backgroundColor: colors.brand },
  badgeAnchor: { position: 'absolute', top: -4, start: 16, width: 40, alignItems: 'flex-start' },
  badge: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.critical,
  },
});
