import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { logError } from '../services/errors';
import { PhotoUploadQueue } from '../services/PhotoUploadQueue';
import { useAdapters } from './AdaptersContext';
import { useSession } from './SessionContext';

const PhotoUploadContext = createContext<PhotoUploadQueue | null>(null);

/** Uploads boat photos for the whole session, whichever screen is open. */
export function PhotoUploadProvider({ children }: { children: ReactNode }) {
  const session = useSession();
  const adapters = useAdapters();
  const queue = useMemo(() => new PhotoUploadQueue(session, adapters), [session, adapters]);

  useEffect(() => {
    queue.start().catch((error: unknown) => logError('Restoring photo uploads', error));
    return () => queue.stop();
  }, [queue]);

  return <PhotoUploadContext value={queue}>{children}</PhotoUploadContext>;
}

export function usePhotoUploadQueue(): PhotoUploadQueue {
  return useRequiredContext(PhotoUploadContext);
}
