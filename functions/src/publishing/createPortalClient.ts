import type { Agent } from 'node:http';
import { request } from 'node:https';
import type { UploadError } from '../../../src/domain/channel';

interface FeedUpload {
  url: string;
  credential: string;
  xml: string;
}

export interface PortalClient {
  /** Resolves to null when the portal accepted the feed. Never rejects. */
  uploadFeed(upload: FeedUpload): Promise<UploadError | null>;
}

const UPLOAD_TIMEOUT_MS = 30_000;

function postFeed({ url, credential, xml }: FeedUpload, agent: Agent, signal: AbortSignal) {
  const headers = {
    Authorization: `Bearer ${credential}`,
    'Content-Type': 'application/xml; charset=utf-8',
  };
  return new Promise<number>((resolve, reject) => {
    request(url, { method: 'POST', headers, agent, signal }, response => {
      resolve(response.statusCode ?? 0);
      response.destroy();
    })
      .on('error', reject)
      .end(xml);
  });
}

function classifyStatus(statusCode: number): UploadError | null {
  if (statusCode >= 200 && statusCode < 300) return null;
  if (statusCode === 401 || statusCode === 403) return 'credentialRefused';
  return statusCode === 429 || statusCode >= 500 ? 'unreachable' : 'feedRefused';
}

/** `agent` decides the protocol and the reachable addresses. Redirects are not followed. */
export function createPortalClient(agent: Agent, timeoutMs = UPLOAD_TIMEOUT_MS): PortalClient {
  return {
    async uploadFeed(upload) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return classifyStatus(await postFeed(upload, agent, signal));
      } catch {
        return signal.aborted ? 'timeout' : 'unreachable';
      }
    },
  };
}
