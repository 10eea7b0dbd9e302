import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { formatCount } from '../../domain/formatQuantities';
import { useInboxCount } from '../../hooks/useInboxCount';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { rematchInbox } from '../../services/lists/rematchInbox';

/** Offers to match the Inbox's findings against the changed lists. */
export function RematchBanner({ onMatched }: { onMatched: () => void }): ReactElement | null {
  const { showToast } = useToast();
  const inboxCount = useInboxCount();
  const rematch = useServiceMutation(rematchInbox, {
    errorMessage: 'Couldn’t match the Inbox. Try again.',
    onSuccess: (changedCount) => {
      const message =
        changedCount === 0 ? 'No new matches' : `${formatCount(changedCount, 'finding')} updated`;
      showToast({ message, tone: changedCount === 0 ? 'info' : 'success' });
      onMatched();
    },
  });

  if (rematch.isPending) return <Banner message="Matching the Inbox…" />;
  if (inboxCount === 0) return null;
  return (
    <Banner
      message={`Update ${formatCount(inboxCount, 'Inbox finding')}? Your own choices stay.`}
      action={{ label: 'Match again', onPress: () => rematch.mutate() }}
    />
  );
}
