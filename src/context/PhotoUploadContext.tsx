import type { ReactNode } from 'react';

export function PhotoUploadProvider({ children }: { children: ReactNode }) {
  return children;
}
