import type { MediaBucket } from '../media/MediaBucket';
import type { PortalClient } from './createPortalClient';

export interface PublishingAdapters {
  portalClient: PortalClient;
  /** The public address under which the HTTPS functions are served, with no trailing slash. */
  getFunctionsUrl: () => string;
  /** The `src` of the website plugin's script tag. */
  getPluginUrl: () => string;
}

export interface PublishingContext extends PublishingAdapters {
  mediaBucket: MediaBucket;
}
