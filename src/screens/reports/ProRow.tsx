import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ProBadge } from '../../components/ui/ProBadge';
import { Row } from '../../components/ui/Row';
import type { PlanFeature } from '../../domain/plan';
import { useReportPlan } from './useReportPlan';

interface ProRowProps {
  feature: PlanFeature;
  icon: LucideIcon;
  label: string;
  value: string;
  onPress: () => void;
}

/** A row that shows a free user a Pro badge in place of its value, and opens the Paywall. */
export function ProRow({ feature, value, onPress, ...content }: ProRowProps): ReactElement {
  const { needsPro, runWithPro } = useReportPlan();
  const state = needsPro
    ? { accessory: <ProBadge />, accessibilityLabel: `${content.label}, Pro` }
    : { value };
  return <Row {...content} {...state} onPress={() => runWithPro(feature, onPress)} />;
}
