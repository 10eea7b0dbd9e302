import type { ReactNode } from 'react';

import { getUserMessage } from '../../domain/errors';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
  errorMessage?: string;
  isDark?: boolean;
}

/** Renders `children` once `query` has data. A failed refetch keeps that data, and what was typed, on screen. */
export function QueryBoundary<Data>({
  query,
  children,
  errorMessage = 'Couldn’t load this.',
  isDark,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <ErrorState
        message={getUserMessage(query.error, errorMessage)}
        onRetry={() => void query.refetch()}
        isDark={isDark}
      />
    );
  }
  return <LoadingState isDark={isDark} />;
}
