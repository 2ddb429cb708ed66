import type { BuildOptions } from 'esbuild';

/** Bundles the project's own sources into one file. Packages stay external. */
export function createFunctionsBuildOptions(entryPoint: string, outputFile: string) {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    logLevel: 'warning',
  } satisfies BuildOptions;
}
