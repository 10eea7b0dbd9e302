import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import type { SyncStatusType } from '../../domain/sync/syncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useSyncSwitch } from '../../hooks/useSyncStatus';
import { runSync } from '../../services/sync/runSync';
import { acceptCloudAccount, signInToCloud } from '../../services/sync/syncSettings';

function AcceptAccountButton(): ReactElement {
  const { cloudFiles } = useServiceContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const accept = useServiceMutation(acceptCloudAccount);
  return (
    <>
      <Button label="Sync with this account" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sync with this account?"
          message={`Every visit, photo and voice note on this phone will be uploaded to the ${cloudFiles.providerName} account that’s signed in now, and merged with any work that’s already there.`}
          confirmLabel="Upload and sync"
          isLoading={accept.isPending}
          onConfirm={() => accept.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The next step for each status. */
export function SyncAction({ type }: { type: SyncStatusType }): ReactElement {
  const navigation = useAppNavigation();
  const { cloudFiles } = useServiceContext();
  const syncSwitch = useSyncSwitch();
  const signIn = useServiceMutation(signInToCloud, { errorMessage: 'Couldn’t sign in. Try again.' });
  const syncNow = useServiceMutation((context) => runSync(context), {
    errorMessage: 'Couldn’t sync. Try again.',
  });

  if (type === 'accountChanged') return <AcceptAccountButton />;
  if (type === 'notConfigured') {
    return <Button label="Export backup" onPress={() => navigation.navigate('ExportBackup')} />;
  }
  if (type === 'off') {
    return (
      <Button label="Turn on sync" isLoading={syncSwitch.isPending} onPress={() => syncSwitch.mutate(true)} />
    );
  }
  if (type === 'paused') {
    return <Button label="Renew Pro" onPress={() => navigation.navigate('Paywall', { feature: 'sync' })} />;
  }
  if (type === 'signedOut' && cloudFiles.signIn !== null) {
    return <Button label="Sign in" isLoading={signIn.isPending} onPress={() => signIn.mutate()} />;
  }
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isLoading={syncNow.isPending}
      onPress={() => syncNow.mutate()}
    />
  );
}
