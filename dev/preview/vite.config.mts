import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship `.web` variants of their own modules. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Compiles worklets as Metro does for the phone; without it, animated styles never update. */
function createWorkletsPlugin(hasWorklets: (filename: string, code: string) => boolean): Plugin {
  return {
    name: 'worklets',
    enforce: 'post',
    async transform(code, filename) {
      if (!hasWorklets(filename, code)) return null;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

const appWorklets = createWorkletsPlugin(
  (filename, code) =>
    !filename.includes('node_modules') && /react-native-(reanimated|gesture-handler)/.test(code),
);
const libraryWorklets = createWorkletsPlugin(filename =>
  filename.includes('react-native-sortables/dist'),
);

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    plugins: [react(), appWorklets, libraryWorklets],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [libraryWorklets],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: { outDir: '../../dist/preview', emptyOutDir: true, reportCompressedSize: false },
  };
});
