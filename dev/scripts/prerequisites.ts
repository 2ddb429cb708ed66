import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../config';

/** Returns the path of the first of `commands` that is on PATH. */
export function requireCommand(commands: string[], remedy: string): string {
  const path = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`${commands[0]} is not on PATH. ${remedy}`);
  return path;
}

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  return requireCommand(
    CHROMIUM_PATH ? [CHROMIUM_PATH] : ['chromium', 'chromium-browser', 'google-chrome'],
    'Install Chromium, or set CHROMIUM_PATH to its executable.',
  );
}

export async function requireFreePort(name: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, HOST), 'listening');
  } catch (error) {
    throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}
