import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { bundleWebsitePlugin } from './bundleWebsitePlugin';
import { runMain } from './runMain';

const OUTPUT_FILE = 'dist/website-plugin/keelson.js';

runMain(async () => {
  await mkdir(dirname(OUTPUT_FILE), { recursive: true });
  await writeFile(OUTPUT_FILE, await bundleWebsitePlugin());
  console.log(`Wrote ${OUTPUT_FILE}`);
});
