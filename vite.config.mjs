import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Compiles `className` props and Reanimated worklets in the app's components. */
const nativeWindPlugin = {
  name: 'nativewind',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.jsx$/, exclude: /node_modules/ } },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        presets: ['nativewind/babel'],
        sourceMaps: true,
      });
      return { code, map };
    },
  },
};

const server = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: fileURLToPath(new URL('dev', import.meta.url)),
    // One cache per port, so that tests can run beside `npm run dev`.
    cacheDir: `../node_modules/.vite/${server.port}`,
    plugins: [nativeWindPlugin],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    css: { postcss: { plugins: [tailwindcss()] } },
    optimizeDeps: {
      // Babel adds this import, so the dependency scan does not find it.
      include: ['react-native-css-interop/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false },
      },
    },
    server,
    preview: server,
  };
});
