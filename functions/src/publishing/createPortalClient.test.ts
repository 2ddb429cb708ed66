import { Agent } from 'node:http';
import { startLoopbackServer } from '../../../tests/support/startLoopbackServer';
import { createPortalClient } from './createPortalClient';
import { publishingAdapters } from './releaseAdapters';

const UPLOAD = { credential: 'secret', xml: '<feed/>' };

it.each([
  [204, null],
  [302, 'feedRefused'],
  [401, 'credentialRefused'],
  [422, 'feedRefused'],
  [503, 'unreachable'],
])('reports status %d as %s', async (statusCode, expected) => {
  const { url } = await startLoopbackServer((_, response) => response.writeHead(statusCode).end());

  const result = await createPortalClient(new Agent()).uploadFeed({ ...UPLOAD, url });

  expect(result).toBe(expected);
});

it('reports a server that never responds as a timeout', async () => {
  const { url } = await startLoopbackServer(request => request.resume());

  const result = await createPortalClient(new Agent(), 50).uploadFeed({ ...UPLOAD, url });

  expect(result).toBe('timeout');
});

it.each(['127.0.0.1', 'localhost'])('opens no connection to %s in a release', async host => {
  const { server, port } = await startLoopbackServer((_, response) => response.end());
  const handleConnection = jest.fn();
  server.on('connection', handleConnection);

  const result = await publishingAdapters.portalClient.uploadFeed({
    ...UPLOAD,
    url: `https://${host}:${port}`,
  });

  expect(result).toBe('unreachable');
  expect(handleConnection).not.toHaveBeenCalled();
});
