import { defineString, projectID } from 'firebase-functions/params';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { FUNCTIONS_REGION } from '../../../src/domain/callable';
import { createPortalClient } from './createPortalClient';
import type { PublishingAdapters } from './PublishingContext';

const pluginUrl = defineString('WEBSITE_PLUGIN_URL', { default: '/keelson.js' });

export const publishingAdapters: PublishingAdapters = {
  // An admin types the upload address. The agent refuses private addresses, after DNS resolution.
  portalClient: createPortalClient(new RequestFilteringHttpsAgent()),
  getFunctionsUrl: () => `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
  getPluginUrl: () => pluginUrl.value(),
};
