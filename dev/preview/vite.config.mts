import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship `.web` variants of their own modules. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Compiles worklets as Metro does for the phone; without it, animated styles never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'post',
  async transform(code, filename) {
    const hasWorklets = filename.includes('node_modules')
      ? filename.includes('react-native-sortables/dist')
      : /react-native-(reanimated|gesture-handler)/.test(code);
    if (!hasWorklets) return null;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    plugins: [react(), workletsPlugin],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: { outDir: '../../dist/preview', emptyOutDir: true, reportCompressedSize: false },
  };
});
