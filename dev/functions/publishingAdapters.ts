import { Agent } from 'node:http';
import { createPortalClient } from '../../functions/src/publishing/createPortalClient';
import type {
  PublishingAdapters,
  PublishingContext,
} from '../../functions/src/publishing/PublishingContext';
import { DEV_SERVER_URL, FUNCTIONS_URL } from '../config';
import { FAKE_PORTAL_ORIGIN, FAKE_PORTAL_URL } from '../fakes/fakePortal';
import { mediaAdapters } from './mediaAdapters';

const UPLOAD_TIMEOUT_MS = 5_000;
const loopbackClient = createPortalClient(new Agent(), UPLOAD_TIMEOUT_MS);

export const publishingAdapters: PublishingAdapters = {
  portalClient: {
    /** Reaches the fake portal only. No request is made for any other address. */
    uploadFeed(upload) {
      const { origin, pathname } = new URL(upload.url);
      return origin === FAKE_PORTAL_ORIGIN
        ? loopbackClient.uploadFeed({ ...upload, url: `${FAKE_PORTAL_URL}${pathname}` })
        : Promise.resolve('unreachable');
    },
  },
  getFunctionsUrl: () => FUNCTIONS_URL,
  getPluginUrl: () => `${DEV_SERVER_URL}/site/keelson.js`,
};

/** For the seed, tests and benchmarks, which call handlers in their own process. */
export const publishingContext: PublishingContext = { ...publishingAdapters, ...mediaAdapters };
