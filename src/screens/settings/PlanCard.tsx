import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { LIMITS } from '../../constants/limits';
import { spacing, type ColorName } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlan } from '../../hooks/usePlan';

const WARNING_FRACTION = 2 / 3;

function getMeterColor(usedFraction: number): ColorName {
  if (usedFraction >= 1) return 'critical';
  return usedFraction >= WARNING_FRACTION ? 'openFill' : 'accentPressed';
}

export function PlanCard(): ReactElement {
  return (
    <QueryBoundary query={usePlan()} errorMessage="Couldn’t load your plan.">
      {(plan) => (plan.isPro ? <ProPlanCard /> : <FreePlanCard captureCount={plan.captureCount} />)}
    </QueryBoundary>
  );
}

function FreePlanCard({ captureCount }: { captureCount: number }): ReactElement {
  const navigation = useAppNavigation();
  const usedCount = Math.min(captureCount, LIMITS.freeCaptures);
  const usedFraction = usedCount / LIMITS.freeCaptures;
  return (
    <Card style={styles.freeCard}>
      <View style={styles.summary}>
        <AppText variant="bodyBold">Free plan</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${usedCount} of ${LIMITS.freeCaptures} captures used`}
        </AppText>
      </View>
      <ProgressBar label="Free captures used" fraction={usedFraction} color={getMeterColor(usedFraction)} />
      <Button label="See Snagwren Pro" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}

function ProPlanCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card label="Snagwren Pro, active" onPress={() => navigation.navigate('Paywall')} style={styles.proCard}>
      <IconCircle icon={Crown} color="onAccent" background="accent" />
      <View style={styles.texts}>
        <AppText variant="bodyBold">Snagwren Pro</AppText>
        <AppText variant="caption" color="textSecondary">
          Unlimited captures
        </AppText>
      </View>
      <Badge tone="done" label="Active" />
    </Card>
  );
}

const styles = StyleSheet.create({
  freeCard: { gap: 12 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  proCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
