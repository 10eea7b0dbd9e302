import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';

import { ProBadge } from '../../components/ui/ProBadge';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { usePaywallHandler } from '../../hooks/usePaywallHandler';
import { usePlan } from '../../hooks/usePlan';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { setAppLock } from '../../services/lock/appLock';

export function AppLockRow(): ReactElement {
  const { showToast } = useToast();
  const isOn = useSettings().data?.appLockOn ?? false;
  const needsPro = usePlan().data?.isPro === false;
  const change = useServiceMutation(setAppLock, {
    onSuccess(isChanged) {
      if (!isChanged)
        showToast({ message: 'Couldn’t confirm it’s you. App Lock is unchanged.', tone: 'info' });
    },
    handleError: usePaywallHandler('appLock'),
  });
  return (
    <SwitchRow
      icon={ScanFace}
      label="App Lock"
      description={isOn ? 'Locks after a minute away' : undefined}
      accessory={needsPro && <ProBadge />}
      isOn={isOn}
      disabled={change.isPending}
      onChange={change.mutate}
    />
  );
}
