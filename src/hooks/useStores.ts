import { createContext, use } from 'react';

import type { Stores } from '../store/Stores';

export const StoresProvider = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresProvider);
  if (stores === null) throw new Error('useStores was called outside StoresProvider');
  return stores;
}
