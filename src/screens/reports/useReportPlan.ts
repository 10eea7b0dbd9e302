import type { PlanFeature } from '../../domain/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlan } from '../../hooks/usePlan';

interface ReportPlan {
  needsPro: boolean;
  /** Runs `action` for a Pro user, and opens the Paywall for a free one. */
  runWithPro: (feature: PlanFeature, action: () => void) => void;
}

export function useReportPlan(): ReportPlan {
  const navigation = useAppNavigation();
  const needsPro = usePlan().data?.isPro === false;
  return {
    needsPro,
    runWithPro(feature, action) {
      if (needsPro) navigation.navigate('Paywall', { feature });
      else action();
    },
  };
}
