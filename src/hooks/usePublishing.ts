import { useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { getWebsiteChannel, type Portal } from '../domain/channel';
import { getChannelStatus, type ChannelStatus } from '../domain/listing';
import {
  createApiKeySubscription,
  createInterestSubscription,
  createListingSubscription,
  createPortalSubscription,
} from '../services/publishing';
import { useSubscription, type RemoteData } from './useRemoteData';

/** Sorted by name. */
export function usePortals(): RemoteData<Portal[]> {
  const session = useSession();
  const portals = useSubscription(useMemo(() => createPortalSubscription(session), [session]));
  if (portals.status !== 'loaded') return portals;
  return { ...portals, data: [...portals.data].sort((a, b) => a.name.localeCompare(b.name)) };
}

/** The boat's status on the website, then on each portal. */
export function useChannelStatuses(boatId: string): RemoteData<ChannelStatus[]> {
  const session = useSession();
  const portals = usePortals();
  const listings = useSubscription(
    useMemo(() => createListingSubscription(session, boatId), [session, boatId]),
  );

  function reload() {
    portals.reload();
    listings.reload();
  }

  if (portals.status !== 'loaded') return { status: portals.status, reload };
  if (listings.status !== 'loaded') return { status: listings.status, reload };
  const channels = [getWebsiteChannel(session.workgroupId), ...portals.data];
  return {
    status: 'loaded',
    data: channels.map(channel => getChannelStatus(channel, boatId, listings.data)),
    reload,
  };
}

/** Holds one document, or none before the boat's first visit or enquiry. */
export function useBoatInterest(boatId: string) {
  const session = useSession();
  return useSubscription(
    useMemo(() => createInterestSubscription(session, boatId), [session, boatId]),
  );
}

export function useApiKeys() {
  const session = useSession();
  return useSubscription(useMemo(() => createApiKeySubscription(session), [session]));
}
