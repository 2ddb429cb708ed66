import type { RequestHandler } from './startDevServer';

export const handlePushRequest: RequestHandler = (_request, response) => {
  response.writeHead(404).end();
};
