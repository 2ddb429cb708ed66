import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { registerCleanup } from '../../../tests/support/cleanup';
import { downloadFile } from './downloadFile';

const LIMITS = { maxSizeBytes: 5, timeoutMs: 30_000 };

async function startServer(handleRequest: RequestListener): Promise<string> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

it('returns a file of exactly maxSizeBytes', async () => {
  const url = await startServer((_, response) => response.end('photo'));

  expect(String(await downloadFile(url, LIMITS))).toBe('photo');
});

it('rejects a file above maxSizeBytes without waiting for its end', async () => {
  const url = await startServer((_, response) => response.write('photos'));

  await expect(downloadFile(url, LIMITS)).rejects.toThrow('size must be at most 5 bytes');
});

it('rejects a response that stalls for timeoutMs', async () => {
  const url = await startServer((_, response) => response.write('p'));

  await expect(downloadFile(url, { ...LIMITS, timeoutMs: 100 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('follows no redirect', async () => {
  const url = await startServer((request, response) =>
    request.url === '/'
      ? response.writeHead(302, { location: '/photo' }).end()
      : response.end('photo'),
  );

  await expect(downloadFile(url, LIMITS)).rejects.toThrow('fetch failed');
});
