import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { registerCleanup } from './cleanup';

/** Starts an HTTP server on a free loopback port, and closes it after the test. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });
  const { port } = server.address() as AddressInfo;
  return { server, port, url: `http://127.0.0.1:${port}` };
}
