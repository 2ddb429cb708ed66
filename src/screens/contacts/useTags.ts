import { useMemo } from 'react';
import { listTags } from '../../domain/contactTags';
import { useRecords } from '../../hooks/useRecords';

/** The workgroup's tags, the most frequent first. */
export function useTags(): string[] {
  const contacts = useRecords('contacts');
  return useMemo(() => listTags(contacts), [contacts]);
}
