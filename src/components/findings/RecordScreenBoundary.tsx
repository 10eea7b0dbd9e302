import type { UseQueryResult } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { LIMITS } from '../../constants/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface RecordScreenBoundaryProps<Data> {
  /** Its data is null when the record has been deleted. */
  query: UseQueryResult<Data | null>;
  recordName: 'visit' | 'finding';
  children: (data: Data) => ReactElement;
}

/** Renders a record's screen, or a whole screen for its loading, error or deleted state. */
export function RecordScreenBoundary<Data>({
  query,
  recordName,
  children,
}: RecordScreenBoundaryProps<Data>): ReactElement {
  const navigation = useAppNavigation();
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen>
      <ScreenHeader />
      <QueryBoundary query={query} errorMessage={`Couldn’t load this ${recordName}.`}>
        {() => (
          <EmptyState
            icon={Trash2}
            message={`This ${recordName} has been deleted.`}
            detail={`You can restore it from Recently deleted for ${LIMITS.recentlyDeletedDays} days.`}
            action={{ label: 'Open Recently deleted', onPress: () => navigation.replace('RecentlyDeleted') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
