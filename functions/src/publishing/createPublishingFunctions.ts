import { onRequest } from 'firebase-functions/https';
import { boatSchema } from '../../../src/domain/boat';
import {
  connectPortalContract,
  disconnectPortalContract,
  replaceFeedUrlContract,
  retryPortalContract,
  updatePortalContract,
  type Portal,
} from '../../../src/domain/channel';
import {
  listingSchema,
  publishBoatContract,
  withdrawBoatContract,
} from '../../../src/domain/listing';
import type { User } from '../../../src/domain/user';
import { workgroupSchema } from '../../../src/domain/workgroup';
import type { ChatAdapters } from '../chat/createChatFunctions';
import { createCallable } from '../shared/createCallable';
import { createWriteTrigger } from '../shared/createWriteTrigger';
import { createWebsiteFunctions } from '../website/createWebsiteFunctions';
import { requirePortal } from './channelDocuments';
import { deliverListing, syncWorkgroupPortals, updateBoatListings } from './handlePublishingWrites';
import {
  connectPortal,
  disconnectPortal,
  replaceFeedUrl,
  retryPortal,
  updatePortal,
} from './managePortals';
import { publishBoat, withdrawBoat } from './publishBoat';
import type { PublishingContext } from './PublishingContext';
import { serveFeed } from './serveFeed';

export type { PublishingAdapters } from './PublishingContext';

/** For each function that may hold a whole feed in memory. */
const FEED_OPTIONS = { memory: '512MiB' } as const;
const TRIGGER_OPTIONS = { ...FEED_OPTIONS, timeoutSeconds: 540 };

/** Runs `action` on a portal of the caller's workgroup. */
async function runOnPortal(
  caller: User,
  { channelId }: { channelId: string },
  action: (portal: Portal) => Promise<void>,
): Promise<null> {
  await action(await requirePortal(caller.workgroupId, channelId));
  return null;
}

export function createPublishingFunctions(context: PublishingContext & ChatAdapters) {
  return {
    ...createWebsiteFunctions(context),
    publishBoat: createCallable(publishBoatContract, async (caller, request) => ({
      refusal: await publishBoat(context.mediaBucket, caller.workgroupId, request),
    })),
    withdrawBoat: createCallable(withdrawBoatContract, (caller, request) =>
      withdrawBoat(caller.workgroupId, request),
    ),
    connectPortal: createCallable(connectPortalContract, async (caller, input) => ({
      channelId: await connectPortal(context, caller.workgroupId, input),
    })),
    updatePortal: createCallable(
      updatePortalContract,
      (caller, request) =>
        runOnPortal(caller, request, portal => updatePortal(context, portal, request)),
      FEED_OPTIONS,
    ),
    retryPortal: createCallable(
      retryPortalContract,
      (caller, request) => runOnPortal(caller, request, portal => retryPortal(context, portal)),
      FEED_OPTIONS,
    ),
    replaceFeedUrl: createCallable(replaceFeedUrlContract, (caller, request) =>
      runOnPortal(caller, request, portal => replaceFeedUrl(context, portal)),
    ),
    disconnectPortal: createCallable(disconnectPortalContract, (caller, request) =>
      runOnPortal(caller, request, disconnectPortal),
    ),
    portalFeed: onRequest(FEED_OPTIONS, async (request, response) => {
      const { status, contentType, body } = await serveFeed(context.mediaBucket, request);
      response
        .status(status)
        .type(contentType)
        .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
        .send(body);
    }),
    updateBoatListings: createWriteTrigger(
      { document: 'boats/{boatId}', ...TRIGGER_OPTIONS },
      boatSchema,
      event => updateBoatListings(context, event),
    ),
    deliverListing: createWriteTrigger(
      { document: 'listings/{listingId}', ...TRIGGER_OPTIONS },
      listingSchema,
      event => deliverListing(context, event),
    ),
    syncWorkgroupPortals: createWriteTrigger(
      { document: 'workgroups/{workgroupId}', ...TRIGGER_OPTIONS },
      workgroupSchema,
      event => syncWorkgroupPortals(context, event),
    ),
  };
}
