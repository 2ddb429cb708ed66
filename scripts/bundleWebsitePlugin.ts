import { build } from 'esbuild';

/** Returns the website plugin as one script, with its styles and texts. */
export async function bundleWebsitePlugin(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['website-plugin/main.ts'],
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2020',
    loader: { '.css': 'text' },
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}
