import { useCallback, useMemo, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import type { Activity } from '../../domain/activity';
import { useRecords } from '../../hooks/useRecords';
import { useSubscription } from '../../hooks/useRemoteData';
import { subscribeToUncachedActivities } from '../../services/activities';

const PAGE_SIZE = 20;

/** A contact's activities, newest first: the cached types merged with the server's other types. */
export function useTimeline(contactId: string) {
  const session = useSession();
  const cachedActivities = useRecords('activities');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // One extra activity shows whether another page exists.
  const maxCount = visibleCount + 1;
  const remote = useSubscription<Activity[]>(
    useCallback(
      (onData, onError) =>
        subscribeToUncachedActivities(session, { contactId, maxCount }, onData, onError),
      [session, contactId, maxCount],
    ),
  );
  // Keeps the previous page on screen while the next one loads.
  const [remoteActivities, setRemoteActivities] = useState<Activity[]>([]);
  if (remote.status === 'loaded' && remote.data !== remoteActivities)
    setRemoteActivities(remote.data);

  const activities = useMemo(() => {
    // A queued stage_change is in both sources for a moment.
    const activitiesById = new Map(
      remoteActivities
        .concat(cachedActivities)
        .filter(activity => activity.contactId === contactId)
        .map(activity => [activity.id, activity]),
    );
    return [...activitiesById.values()].sort((a, b) => b.at - a.at);
  }, [remoteActivities, cachedActivities, contactId]);

  return {
    activities: useMemo(() => activities.slice(0, visibleCount), [activities, visibleCount]),
    hasNextPage: activities.length > visibleCount,
    loadNextPage: () => setVisibleCount(visibleCount + PAGE_SIZE),
    remoteStatus: remote.status,
    reload: remote.reload,
  };
}

export type Timeline = ReturnType<typeof useTimeline>;
