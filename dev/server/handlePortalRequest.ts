import type { RequestHandler } from './startDevServer';

export const handlePortalRequest: RequestHandler = (_request, response) => {
  response.writeHead(404).end();
};
