import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useSettings } from '../../hooks/useSettings';
import { changeSettings } from '../../services/settings/changeSettings';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const MESSAGE =
  'Everything you’ve captured is still here. You can read it, edit it, export it as PDF and back it up.\n\n' +
  'Sync is paused and App Lock turns off. Unlimited captures, report filters, templates, Word and CSV need Pro.';

/** Tells the user once that Pro has ended. It belongs on the tabs, where it interrupts no capture. */
export function LapseNotice(): ReactElement | null {
  return useSettings().data?.hasUnseenLapse ? <LapseSheet /> : null;
}

function LapseSheet(): ReactElement | null {
  const navigation = useAppNavigation();
  // The sheet closes even when the write fails, so that a full disk cannot trap the user in it.
  const [isOpen, setIsOpen] = useState(true);
  const settingsChange = useServiceMutation(changeSettings);

  function closeSheet(): void {
    setIsOpen(false);
    settingsChange.mutate({ hasUnseenLapse: false });
  }

  if (!isOpen) return null;
  return (
    <ConfirmSheet
      title="Snagwren Pro has ended"
      message={MESSAGE}
      confirmLabel="Renew Pro"
      cancelLabel="Not now"
      onConfirm={() => {
        closeSheet();
        navigation.navigate('Paywall');
      }}
      onClose={closeSheet}
    />
  );
}
