import { createContext } from 'react';
import { useObservable } from '../hooks/useObservable';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Adapters } from '../services/device/Adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext);
}

export function useIsOnline(): boolean {
  return useObservable(useAdapters().isOnline);
}
