import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { spacing } from '../../constants/theme';

interface PolicyLayoutProps {
  title: string;
  sections: readonly { heading: string; text: string }[];
}

export function PolicyLayout({ title, sections }: PolicyLayoutProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>
        {sections.map(({ heading, text }) => (
          <Card key={heading} style={styles.section}>
            <AppText role="heading" variant="bodyBold">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
