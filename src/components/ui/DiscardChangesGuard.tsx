import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  message?: string;
}

/** Asks before the screen is left by any means (button, swipe, Android back) while `hasChanges` is true. */
export function DiscardChangesGuard({ hasChanges, message }: DiscardChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <DiscardChangesSheet
      message={message}
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
