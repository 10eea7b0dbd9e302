import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { getPaywallText } from './paywallText';
import { ProFeatureList } from './ProFeatureList';
import { PurchasePanel } from './PurchasePanel';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const planQuery = usePlan();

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
    <Screen tone="brand" footer={footer}>
      <QueryBoundary query={planQuery} isDark>
        {(plan) => {
          const { title, introduction } = getPaywallText(plan, route.params?.feature);
          return (
            <ScrollView bounces={false} contentContainerStyle={styles.content}>
              <View style={styles.hero}>
                <IconCircle icon={Crown} size={64} color="onAccent" background="accent" />
                <AppText role="heading" variant="display" color="onDark" maxFontSizeMultiplier={1.4}>
                  {title}
                </AppText>
                <AppText color="onDarkSecondary">{introduction}</AppText>
              </View>
              <View style={styles.features}>
                <ProFeatureList />
              </View>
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
  hero: { gap: 12, padding: spacing.lg },
  features: {
    flexGrow: 1,
    gap: 14,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  close: { position: 'absolute', top: spacing.xs, end: spacing.sm },
});
