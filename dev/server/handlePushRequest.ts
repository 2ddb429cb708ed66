import { json } from 'node:stream/consumers';
import type { RequestHandler } from './startDevServer';

const MAX_QUEUE_LENGTH = 100;
const queuesByPath = new Map<string, unknown[]>();

/** `POST /push/{token}` queues a push, and `GET` returns and empties that token's queue. */
export const handlePushRequest: RequestHandler = async (request, response, { pathname }) => {
  if (request.method === 'POST') {
    const push = await json(request);
    queuesByPath.set(
      pathname,
      [...(queuesByPath.get(pathname) ?? []), push].slice(-MAX_QUEUE_LENGTH),
    );
    response.writeHead(204).end();
  } else {
    response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
    response.end(JSON.stringify(queuesByPath.get(pathname) ?? []));
    queuesByPath.delete(pathname);
  }
};
