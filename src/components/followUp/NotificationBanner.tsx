import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../ui/Banner';

/** Shows `message` while notifications are not allowed, with the way to allow them. */
export function NotificationBanner({ message }: { message: string }): ReactElement | null {
  const { status, requestPermission } = usePermission('notifications');
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={message}
      action={{ label: status === 'denied' ? 'Open settings' : 'Turn on', onPress: requestPermission }}
    />
  );
}
