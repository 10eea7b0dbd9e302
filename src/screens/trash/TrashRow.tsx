import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../../components/photos/PhotoImage';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { LIMITS } from '../../constants/limits';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatCount } from '../../domain/formatQuantities';
import type { TrashItem } from '../../domain/trashItem';
import { getItemDescription, getItemTitle } from './trashText';

interface TrashRowProps {
  item: TrashItem;
  remainingDays: number;
  onPress: () => void;
}

export function TrashRow({ item, remainingDays, onPress }: TrashRowProps): ReactElement {
  const title = getItemTitle(item);
  const description = getItemDescription(item);
  const remainingText = `${formatCount(remainingDays, 'day')} left`;
  return (
    <Card label={`${title}, ${description}, ${remainingText}`} onPress={onPress} style={styles.card}>
      {item.entity === 'finding' && item.firstPhoto ? (
        <PhotoImage photo={item.firstPhoto} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.iconFrame]}>
          <Icon icon={item.entity === 'visit' ? ClipboardList : FileText} color="brand" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {description}
        </AppText>
        <AppText
          variant="captionMedium"
          color={remainingDays <= LIMITS.purgeGraceDays ? 'critical' : 'textSecondary'}
        >
          {remainingText}
        </AppText>
      </View>
      <Icon icon={Ellipsis} color="textSecondary" size={sizes.iconSmall} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: spacing.sm, padding: 12 },
  picture: { width: 64, height: 64, borderRadius: radii.control },
  iconFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandTint },
  texts: { flex: 1 },
});
