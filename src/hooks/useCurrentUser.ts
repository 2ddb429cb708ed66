import { useSession } from '../context/SessionContext';
import type { User } from '../domain/user';
import { useRecord } from './useRecords';

export function useCurrentUser(): User {
  const { userId, initialUser } = useSession();
  return useRecord('users', userId) ?? initialUser;
}
