import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import {
  createQueryClient,
  invalidateQueriesOnCommit,
  invalidateQueriesOnForeground,
} from './hooks/queryClient';
import { ServiceContextProvider } from './hooks/useServiceContext';
import { StoresProvider } from './hooks/useStores';
import type { ServiceContext } from './services/ServiceContext';
import { startBackgroundJobs } from './startBackgroundJobs';
import { createStores } from './store/Stores';

interface AppProvidersProps {
  context: ServiceContext;
  children: ReactNode;
}

/** Creates the query cache and the stores for an open database, and runs the background jobs on it. */
export function AppProviders({ context, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [stores] = useState(createStores);

  useEffect(() => invalidateQueriesOnCommit(queryClient, context.database), [queryClient, context]);
  useEffect(() => invalidateQueriesOnForeground(queryClient, context.appLifecycle), [queryClient, context]);

  useEffect(() => {
    const stopBackgroundJobs = startBackgroundJobs(context, stores);
    return () => void stopBackgroundJobs();
  }, [context, stores]);

  return (
    <ServiceContextProvider value={context}>
      <StoresProvider value={stores}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoresProvider>
    </ServiceContextProvider>
  );
}
