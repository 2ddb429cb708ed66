import type { RequestHandler } from './startDevServer';

export const handleSiteRequest: RequestHandler = (_request, response) => {
  response.writeHead(404).end();
};
