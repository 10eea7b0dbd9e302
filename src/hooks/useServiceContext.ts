import { createContext, use } from 'react';

import type { ServiceContext } from '../services/ServiceContext';

export const ServiceContextProvider = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = use(ServiceContextProvider);
  if (context === null) throw new Error('useServiceContext was called outside ServiceContextProvider');
  return context;
}
