import { useMemo } from 'react';
import type { User } from '../domain/user';
import { useRecords } from './useRecords';

/** The workgroup's active users by name, including the current one. */
export function useActiveMembers(): User[] {
  const users = useRecords('users');
  return useMemo(
    () => users.filter(user => user.active).sort((a, b) => a.name.localeCompare(b.name)),
    [users],
  );
}
