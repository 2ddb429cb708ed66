import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { RequestHandler } from './startDevServer';

export const DEV_DATA_DIRECTORY = '.dev-data';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.pdf': 'application/pdf',
};

/** Serves GET, DELETE, and PUT with a base64 body. */
export const handleMediaRequest: RequestHandler = async (request, response, url) => {
  // URL parsing has resolved every `..` segment, so the path stays inside the directory.
  const filePath = join(DEV_DATA_DIRECTORY, url.pathname);
  if (request.method === 'PUT') {
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, await text(request), 'base64');
    response.writeHead(204).end();
  } else if (request.method === 'DELETE') {
    await rm(filePath, { force: true });
    response.writeHead(204).end();
  } else if (existsSync(filePath)) {
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream',
    );
    response.end(await readFile(filePath));
  } else {
    response.writeHead(404).end();
  }
};
