import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

mkdirSync('dist', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `dist/${platform}.bundle.js`;
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', `dist/${platform}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}
