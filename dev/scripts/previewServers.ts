import { HOST, PORTS } from '../config';
import { runWithBackend } from './runWithBackend';

const ADDRESS = { host: HOST, port: PORTS.preview, strictPort: true };
const VITE_OPTIONS = {
  configFile: 'dev/preview/vite.config.mts',
  server: ADDRESS,
  preview: ADDRESS,
};

/** Serves the preview with hot reloading. */
export async function startLivePreview(): Promise<void> {
  const { createServer } = await import('vite');
  await (await createServer(VITE_OPTIONS)).listen();
}

/** Runs `task` while the backend and a production build of the preview are served. */
export async function runWithProductionPreview(task: () => Promise<void>): Promise<void> {
  const { build, preview } = await import('vite');
  await runWithBackend(async () => {
    await build(VITE_OPTIONS);
    const server = await preview(VITE_OPTIONS);
    try {
      await task();
    } finally {
      await server.close();
    }
  });
}
