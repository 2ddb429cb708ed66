import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { DEV_SERVER_URL, HOST, PORTS, PREVIEW_URL } from '../config';
import { handleMediaRequest } from './handleMediaRequest';
import { handlePortalRequest } from './handlePortalRequest';
import { handlePushRequest } from './handlePushRequest';
import { handleSiteRequest } from './handleSiteRequest';

export type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  url: URL,
) => Promise<void> | void;

/** Handlers by the first path segment. */
const HANDLERS = new Map<string | undefined, RequestHandler>([
  ['media', handleMediaRequest],
  ['portal', handlePortalRequest],
  ['push', handlePushRequest],
  ['site', handleSiteRequest],
]);

async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const url = new URL(request.url ?? '/', DEV_SERVER_URL);
  const handleRequest = HANDLERS.get(url.pathname.split('/')[1]);
  response.setHeader('Access-Control-Allow-Origin', PREVIEW_URL);
  response.setHeader('Access-Control-Allow-Methods', '*');
  response.setHeader('Access-Control-Allow-Headers', '*');
  if (request.method === 'OPTIONS') response.writeHead(204).end();
  else if (handleRequest) await handleRequest(request, response, url);
  else response.writeHead(404).end();
}

export async function startDevServer(): Promise<Server> {
  const server = createServer((request, response) => {
    routeRequest(request, response).catch((error: unknown) => {
      console.error(`${request.method} ${request.url} failed`, error);
      response.destroy();
    });
  });
  await once(server.listen(PORTS.devServer, HOST), 'listening');
  return server;
}
