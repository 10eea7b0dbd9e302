import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Footer } from '../../components/ui/Footer';
import { IconCircle } from '../../components/ui/IconCircle';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { spacing, tones, type Tone } from '../../constants/theme';

interface StepLayoutProps {
  title: string;
  canGoBack?: boolean;
  icon: LucideIcon;
  tone?: Tone;
  heading: string;
  detail: string;
  /** Centres a step that has little content. */
  isCentered?: boolean;
  children?: ReactNode;
  actions?: ReactNode;
}

/** One step of exporting or restoring: what is happening, its details, and the next action. */
export function StepLayout(props: StepLayoutProps): ReactElement {
  const {
    title,
    canGoBack = true,
    icon,
    tone = 'info',
    heading,
    detail,
    isCentered = false,
    actions,
  } = props;
  const { foreground, background } = tones[tone];
  return (
    <Screen footer={actions !== undefined && <Footer>{actions}</Footer>}>
      <ScreenHeader title={title} leading={canGoBack ? 'back' : 'none'} />
      <ScrollBody contentStyle={isCentered && styles.centered}>
        <View aria-live="polite" style={styles.summary}>
          <IconCircle icon={icon} size={isCentered ? 88 : 64} color={foreground} background={background} />
          <AppText
            role={tone === 'critical' ? 'alert' : 'heading'}
            variant="title"
            align="center"
            style={styles.heading}
          >
            {heading}
          </AppText>
          <AppText color="textSecondary" align="center">
            {detail}
          </AppText>
        </View>
        {props.children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  summary: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, maxWidth: 360, padding: spacing.sm },
  heading: { marginTop: spacing.xs },
});
