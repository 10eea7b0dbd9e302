import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { sizes, spacing } from '../../constants/theme';

const STEP_COUNT = 2;

interface OnboardingLayoutProps {
  stepNumber: number;
  title: string;
  introduction: string;
  onBack?: () => void;
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingLayout({
  stepNumber,
  title,
  introduction,
  onBack,
  actions,
  children,
}: OnboardingLayoutProps): ReactElement {
  return (
    <Screen footer={<Footer>{actions}</Footer>}>
      <View style={styles.header}>
        {onBack && (
          <IconButton icon={ChevronLeft} label="Back" isDirectional onPress={onBack} style={styles.back} />
        )}
        <View style={styles.progress}>
          <ProgressBar label={`Step ${stepNumber} of ${STEP_COUNT}`} fraction={stepNumber / STEP_COUNT} />
        </View>
      </View>
      <ScrollBody contentStyle={styles.body}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.introduction}>
          {introduction}
        </AppText>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  back: { marginStart: -spacing.md },
  progress: { flex: 1 },
  body: { paddingHorizontal: spacing.lg },
  introduction: { marginBottom: spacing.sm },
});
