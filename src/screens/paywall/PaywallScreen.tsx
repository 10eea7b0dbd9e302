import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { colors, radii, spacing } from '../../constants/theme';
import { usePlan } from '../../hooks/usePlan';
import type { RootScreenProps } from '../../navigation/routes';
import { getPaywallText, RENEWAL_NOTICE } from './paywallText';
import { ProFeatureList } from './ProFeatureList';
import { PurchasePanel } from './PurchasePanel';

/** On a shorter display the heading shrinks, so that the features show above the footer. */
const MIN_FULL_HEIGHT = 700;
/** With less height than this at the default text size, the footer would hide the features, so it scrolls with them. */
const MIN_FIXED_FOOTER_HEIGHT = 540;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const planQuery = usePlan();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_HEIGHT;
  const isFooterFixed = height / fontScale >= MIN_FIXED_FOOTER_HEIGHT;

  // A slow purchase can finish after the user has left, and must not close another screen.
  function closePaywall(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <Footer>
      {planQuery.data?.isPro ? (
        <Button label="Done" onPress={closePaywall} />
      ) : (
        <PurchasePanel onSuccess={closePaywall} />
      )}
    </Footer>
  );
  return (
    <Screen tone="brand" footer={isFooterFixed && footer}>
      <QueryBoundary query={planQuery} isDark>
        {(plan) => {
          const { title, introduction } = getPaywallText(plan, route.params?.feature);
          return (
            <ScrollView bounces={false} contentContainerStyle={styles.content}>
              <View style={styles.hero}>
                {!isCompact && <IconCircle icon={Crown} size={64} color="onAccent" background="accent" />}
                <AppText
                  role="heading"
                  variant={isCompact ? 'title' : 'display'}
                  style={isCompact && styles.compactTitle}
                  color="onDark"
                >
                  {title}
                </AppText>
                <AppText color="onDarkSecondary">{introduction}</AppText>
              </View>
              <View style={styles.features}>
                <ProFeatureList />
                <AppText variant="caption" color="textSecondary">
                  {RENEWAL_NOTICE}
                </AppText>
              </View>
              {!isFooterFixed && footer}
            </ScrollView>
          );
        }}
      </QueryBoundary>
      <IconButton icon={X} label="Close" variant="primary" onPress={closePaywall} style={styles.close} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactTitle: { marginEnd: spacing.xl },
  features: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  close: { position: 'absolute', top: spacing.xs, end: spacing.sm },
});
