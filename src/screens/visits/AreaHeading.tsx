import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { ColorDot } from '../../components/ui/ColorDot';
import { colors, spacing } from '../../constants/theme';
import { formatNumber } from '../../domain/formatQuantities';
import type { ListItem } from '../../domain/records';

interface AreaHeadingProps {
  area: ListItem | undefined;
  findingCount: number;
}

export function AreaHeading({ area, findingCount }: AreaHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <ColorDot color={area?.color ?? colors.borderStrong} />
      <AppText role="heading" variant="bodyBold" style={styles.name}>
        {area?.name ?? 'No area'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatNumber(findingCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 6, paddingBottom: 10 },
  name: { flex: 1 },
});
