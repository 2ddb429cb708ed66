import { useMemo } from 'react';
import type { Board } from '../domain/board';
import { useRecords } from './useRecords';

/** The workgroup's boards, oldest first. */
export function useBoards(): Board[] {
  const boards = useRecords('boards');
  return useMemo(() => [...boards].sort((a, b) => a.createdAt - b.createdAt), [boards]);
}
