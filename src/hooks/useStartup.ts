import { useEffect, useState } from 'react';

import type { Dependencies } from '../platform/Dependencies';
import { createServiceContext, type ServiceContext } from '../services/ServiceContext';

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; context: ServiceContext }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Opens the database. It stays open for the life of the process. */
export function useStartup(dependencies: Dependencies): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    function openContext(): void {
      createServiceContext(dependencies).then(
        (context) => setStartup({ status: 'ready', context }),
        (error: unknown) => {
          dependencies.logError(error);
          setStartup({ status: 'failed', error, retry });
        },
      );
    }
    function retry(): void {
      setStartup({ status: 'opening' });
      openContext();
    }
    openContext();
  }, [dependencies]);

  return startup;
}
