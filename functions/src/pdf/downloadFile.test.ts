import { startLoopbackServer } from '../../../tests/support/startLoopbackServer';
import { downloadFile } from './downloadFile';

const LIMITS = { maxSizeBytes: 5, timeoutMs: 30_000 };

it('returns a file of exactly maxSizeBytes', async () => {
  const { url } = await startLoopbackServer((_, response) => response.end('photo'));

  expect(String(await downloadFile(url, LIMITS))).toBe('photo');
});

it('rejects a file above maxSizeBytes without waiting for its end', async () => {
  const { url } = await startLoopbackServer((_, response) => response.write('photos'));

  await expect(downloadFile(url, LIMITS)).rejects.toThrow('size must be at most 5 bytes');
});

it('rejects a response that stalls for timeoutMs', async () => {
  const { url } = await startLoopbackServer((_, response) => response.write('p'));

  await expect(downloadFile(url, { ...LIMITS, timeoutMs: 100 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('follows no redirect', async () => {
  const { url } = await startLoopbackServer((request, response) =>
    request.url === '/'
      ? response.writeHead(302, { location: '/photo' }).end()
      : response.end('photo'),
  );

  await expect(downloadFile(url, LIMITS)).rejects.toThrow('fetch failed');
});
