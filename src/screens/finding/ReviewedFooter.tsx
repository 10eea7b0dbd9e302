import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Footer } from '../../components/ui/Footer';
import { Toggle } from '../../components/ui/Toggle';
import { spacing } from '../../constants/theme';
import type { Finding } from '../../domain/records';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { setFindingsReviewed } from '../../services/findings/editFindings';

export function ReviewedFooter({ finding }: { finding: Finding }): ReactElement {
  const isReviewed = !finding.needsReview;
  const reviewing = useServiceMutation((context) => setFindingsReviewed(context, [finding.id], !isReviewed));
  return (
    <Footer>
      <AppPressable
        role="switch"
        label="Reviewed"
        aria-checked={isReviewed}
        onPress={() => reviewing.mutate()}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText variant="bodyMedium">Reviewed</AppText>
          <AppText variant="caption" color="textSecondary">
            {isReviewed ? 'Not in your Inbox' : 'Still in your Inbox'}
          </AppText>
        </View>
        <Toggle isOn={isReviewed} />
      </AppPressable>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
  texts: { flex: 1 },
});
