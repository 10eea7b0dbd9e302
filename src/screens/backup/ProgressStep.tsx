import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { spacing } from '../../constants/theme';
import { StepLayout } from './StepLayout';

interface ProgressStepProps {
  title: string;
  icon: LucideIcon;
  heading: string;
  fraction: number;
  /** Absent when the work cannot be cancelled. */
  onCancel?: () => void;
}

export function ProgressStep({ fraction, onCancel, ...layoutProps }: ProgressStepProps): ReactElement {
  return (
    <StepLayout
      {...layoutProps}
      canGoBack={false}
      detail="Keep Snagwren open until it finishes."
      isCentered
      actions={onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <View style={styles.progress}>
        <ProgressBar label={layoutProps.heading} fraction={fraction} />
        <AppText aria-hidden variant="captionMedium" color="textSecondary" align="center">
          {`${Math.round(fraction * 100)}%`}
        </AppText>
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
