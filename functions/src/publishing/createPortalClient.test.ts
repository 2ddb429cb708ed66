import { once } from 'node:events';
import { Agent, createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { registerCleanup } from '../../../tests/support/cleanup';
import { createPortalClient } from './createPortalClient';
import { publishingAdapters } from './releaseAdapters';

const UPLOAD = { credential: 'secret', xml: '<feed/>' };

async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => once(server.close(), 'close'));
  return { server, port: (server.address() as AddressInfo).port };
}

it.each([
  [204, null],
  [302, 'feedRefused'],
  [401, 'credentialRefused'],
  [422, 'feedRefused'],
  [503, 'unreachable'],
])('reports status %d as %s', async (statusCode, expected) => {
  const { port } = await startLoopbackServer((_, response) => response.writeHead(statusCode).end());

  const result = await createPortalClient(new Agent()).uploadFeed({
    ...UPLOAD,
    url: `http://127.0.0.1:${port}`,
  });

  expect(result).toBe(expected);
});

it('reports a server that never responds as a timeout', async () => {
  const { port } = await startLoopbackServer(request => request.resume());

  const result = await createPortalClient(new Agent(), 50).uploadFeed({
    ...UPLOAD,
    url: `http://127.0.0.1:${port}`,
  });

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
