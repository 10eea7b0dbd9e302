import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { formatCount } from '../../domain/formatQuantities';
import { useInboxCount } from '../../hooks/useInboxCount';

export function ReviewEnd({ handledCount }: { handledCount: number }): ReactElement {
  const inboxCount = useInboxCount();
  const sentences = [
    handledCount > 0
      ? `You went through ${formatCount(handledCount, 'finding')}.`
      : 'Today’s unreviewed findings and overdue ones appear here.',
    inboxCount > 0 && `${formatCount(inboxCount, 'finding is', 'findings are')} still in your Inbox.`,
  ];
  return (
    <ScrollBody>
      <EmptyState
        icon={CircleCheck}
        tone="done"
        message={handledCount > 0 ? 'That’s all for today.' : 'Nothing to review today.'}
        detail={sentences.filter(Boolean).join('\n')}
      />
    </ScrollBody>
  );
}
