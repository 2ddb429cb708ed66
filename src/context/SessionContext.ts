import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Session } from '../services/session/Session';
import type { SessionManager } from '../services/session/SessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
