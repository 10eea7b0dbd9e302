import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { Icon } from './Icon';
import { RowLayout, type RowContentProps } from './RowLayout';

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to whether the row can be pressed. */
  hasChevron?: boolean;
  isLoading?: boolean;
}

export function Row({
  onPress,
  hasChevron = onPress !== undefined,
  isLoading = false,
  ...content
}: RowProps): ReactElement {
  const chevron = hasChevron && (
    <Icon icon={ChevronRight} color="textSecondary" size={sizes.iconSmall} isDirectional />
  );
  return (
    <RowLayout
      {...content}
      onPress={onPress}
      disabled={isLoading || content.disabled}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.brand} /> : chevron}
    />
  );
}
