import { Keyboard } from 'react-native';

import type { Finding } from '../../domain/records';
import { useOpenFinding } from '../../hooks/useOpenFinding';
import { usePaywallHandler } from '../../hooks/usePaywallHandler';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useQueuedWrite } from './useQueuedWrite';

const SAVED_TOAST_DURATION_MS = 2000;

/** Returns the action of the Save button. */
export function useSaveFinding(selectedVisitId: string | undefined): () => void {
  const context = useServiceContext();
  const stores = useStores();
  const openFinding = useOpenFinding();
  const { showToast } = useToast();

  function showResult(finding: Finding | null): void {
    if (finding === null) {
      // The second of two taps also finds an empty draft, and must leave the first one's toast in view.
      if (stores.toast.getState().toast?.tone === 'success') return;
      showToast({ message: 'Take a photo, talk or type a note first.', tone: 'info' });
      return;
    }
    context.haptics.playFeedback('success');
    Keyboard.dismiss();
    showToast({
      message: `Saved as #${finding.sequenceNumber}`,
      tone: 'success',
      durationMs: SAVED_TOAST_DURATION_MS,
      action: { label: 'Edit', onPress: () => openFinding(finding.id) },
    });
  }

  const reportSave = useQueuedWrite({
    onSuccess: showResult,
    handleError: usePaywallHandler('capture'),
    errorMessage: 'Couldn’t save. Your draft is still here. Free up some space and try again.',
  });

  return () => reportSave(stores.draft.getState().saveFinding(context, selectedVisitId));
}
