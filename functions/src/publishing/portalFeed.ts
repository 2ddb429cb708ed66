import type { Portal, PortalFormat } from '../../../src/domain/channel';
import type { Listing } from '../../../src/domain/listing';
import type { MediaBucket } from '../media/MediaBucket';
import { findRecord } from '../shared/records';
import type { Advert, FeedEntry } from './advert';
import {
  createOffice,
  findMissingFields,
  isOfficeComplete,
  type FeedFormat,
  type Office,
} from './formats/FeedFormat';
import { nautix } from './formats/nautix';
import { openMarine } from './formats/openMarine';
import { fetchListedBoats, queryChannelListings, type ListedBoat } from './listedBoats';

const FORMATS: Record<PortalFormat, FeedFormat> = { nautix, openMarine };

export type SyncResult = Pick<Listing, 'error' | 'missingFields'>;

export interface FeedContent {
  office: Office;
  boats: ListedBoat[];
}

/** Returns null for a deactivated workgroup, which publishes nothing. */
export async function fetchActiveOffice(workgroupId: string): Promise<Office | null> {
  const workgroup = await findRecord('workgroups', workgroupId, workgroupId);
  return workgroup?.active ? createOffice(workgroup) : null;
}

/** Returns null for a deactivated workgroup. */
export async function fetchFeedContent(
  mediaBucket: MediaBucket,
  portal: Portal,
): Promise<FeedContent | null> {
  const [office, listings] = await Promise.all([
    fetchActiveOffice(portal.workgroupId),
    queryChannelListings(portal.id).get(),
  ]);
  if (!office) return null;
  return { office, boats: await fetchListedBoats(mediaBucket, listings.docs) };
}

export function validateAdvert(
  formatName: PortalFormat,
  office: Office,
  advert: Advert,
): SyncResult {
  const format = FORMATS[formatName];
  const missingFields = findMissingFields(format, advert);
  if (missingFields.length > 0) return { error: 'missingFields', missingFields };
  return { error: isOfficeComplete(format, office) ? null : 'incompleteOffice', missingFields };
}

/**
 * Renders the entries that have the format's required fields. Returns null when `office` lacks one:
 * an empty feed would make the portal delete every advert.
 */
export function renderPortalFeed(
  formatName: PortalFormat,
  office: Office,
  entries: FeedEntry[],
): string | null {
  const format = FORMATS[formatName];
  if (!isOfficeComplete(format, office)) return null;
  return format.renderFeed(
    office,
    entries.filter(({ advert }) => findMissingFields(format, advert).length === 0),
  );
}
