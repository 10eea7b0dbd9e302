import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  detail?: string;
  retryLabel?: string;
  onRetry: () => void;
  isDark?: boolean;
}

export function ErrorState({
  retryLabel = 'Try again',
  onRetry,
  ...stateProps
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...stateProps}
      icon={TriangleAlert}
      tone="critical"
      action={{ label: retryLabel, onPress: onRetry }}
    />
  );
}
