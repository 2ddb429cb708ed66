import { Timestamp } from 'firebase-admin/firestore';
import { getChannelReference } from '../../functions/src/publishing/channelDocuments';
import { connectPortal } from '../../functions/src/publishing/managePortals';
import { fetchDocuments, queryWorkgroup } from '../../functions/src/shared/records';
import { storeApiKey } from '../../functions/src/website/apiKeys';
import { getInterestReference } from '../../functions/src/website/websiteEvents';
import { activitySchema } from '../../src/domain/activity';
import { boatSchema } from '../../src/domain/boat';
import { getWebsiteChannel, type PortalInput } from '../../src/domain/channel';
import { createSyncedListing } from '../createSyncedListing';
import {
  FAKE_PORTAL_CREDENTIAL,
  FAKE_PORTAL_ORIGIN,
  SEED_PORTAL_ACCOUNT,
} from '../fakes/fakePortal';
import { publishingContext } from '../functions/publishingAdapters';
import { SAMPLE_API_KEY } from '../site/sampleSite';
import { writeRecords } from '../writeRecords';
import { WORKGROUPS } from './accounts';
import { getTimeDaysAgo } from './relativeTime';
import { UNTRANSLATED_BOAT_ID } from './seedBoats';

const PULL_DELIVERY = { delivery: 'pull', uploadUrl: '', credential: '' } as const;

const MISSING_DESCRIPTION_STATE = {
  state: 'error',
  error: 'missingFields',
  missingFields: ['englishDescription'],
  syncedAt: null,
};

const PORTALS_BY_ID: Record<string, PortalInput> = {
  boat24: { name: 'Boat24', format: 'nautix', ...PULL_DELIVERY },
  rightboat: { name: 'Rightboat', format: 'openMarine', ...PULL_DELIVERY },
  'vetrina-ligure': {
    name: 'Vetrina Ligure',
    format: 'openMarine',
    delivery: 'push',
    uploadUrl: `${FAKE_PORTAL_ORIGIN}/${SEED_PORTAL_ACCOUNT}`,
    credential: FAKE_PORTAL_CREDENTIAL,
  },
};

export async function seedPublishing(): Promise<void> {
  const workgroupId = WORKGROUPS.brokerage.id;
  const website = getWebsiteChannel(workgroupId);
  await writeRecords('channels', [website]);
  for (const [channelId, input] of Object.entries(PORTALS_BY_ID)) {
    await connectPortal(publishingContext, workgroupId, input, channelId);
  }
  await getChannelReference('boat24').update({
    lastFetchedAt: Timestamp.fromMillis(getTimeDaysAgo(0.3)),
  });
  await getChannelReference('vetrina-ligure').update({ uploadError: 'timeout' });
  await storeApiKey(workgroupId, 'tigullio.example', SAMPLE_API_KEY);

  const boats = await fetchDocuments(
    boatSchema,
    queryWorkgroup('boats', workgroupId).where('status', 'in', ['available', 'under_offer']),
  );
  await writeRecords('listings', [
    ...boats.map(boat => createSyncedListing(boat, website.id)),
    ...boats.filter(boat => boat.type !== 'rib').map(boat => createSyncedListing(boat, 'boat24')),
    ...boats
      .filter(boat => boat.type === 'motor')
      .map(boat => ({
        ...createSyncedListing(boat, 'rightboat'),
        ...(boat.id === UNTRANSLATED_BOAT_ID && MISSING_DESCRIPTION_STATE),
      })),
    ...boats
      .filter(boat => boat.id === 'azimut-50-fly')
      .map(boat => ({
        ...createSyncedListing(boat, 'vetrina-ligure'),
        state: 'error',
        error: 'timeout',
        syncedAt: null,
      })),
  ]);
  const enquiries = await fetchDocuments(
    activitySchema,
    queryWorkgroup('activities', workgroupId).where('type', '==', 'enquiry'),
  );
  await Promise.all(
    boats.map(({ id: boatId }, index) =>
      getInterestReference(workgroupId, boatId).set({
        workgroupId,
        boatId,
        visitCount: 24 + ((index * 53) % 190),
        enquiryCount: enquiries.filter(enquiry => enquiry.boatId === boatId).length,
      }),
    ),
  );
}
