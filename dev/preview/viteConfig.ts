import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin } from 'vite';

// With `.web.js` first, libraries find their own web builds.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const UNCOMPILED_LIBRARIES =
  /node_modules\/react-native-(qrcode-svg|confetti-cannon)\/.*\.js($|\?)/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** These libraries publish Flow and JSX, which only Metro compiles by default. */
function createLibraryCompiler(): Plugin {
  return {
    name: 'compile-react-native-libraries',
    enforce: 'pre',
    transform: {
      filter: { id: UNCOMPILED_LIBRARIES },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          presets: [
            '@babel/preset-flow',
            ['@babel/preset-react', { runtime: 'automatic' }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production'
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    configFile: false,
    root: resolvePath('.'),
    mode,
    logLevel: 'warn',
    define,
    plugins: [createLibraryCompiler(), react()],
    // The renderer is the preview's only mapping; stand-ins are handed to App.
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The optimizer parses an entry file before any plugin runs, and this one is Flow.
      exclude: ['react-native-confetti-cannon'],
      rolldownOptions: {
        plugins: [createLibraryCompiler()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [resolvePath('index.html'), resolvePath('panel.html')],
      },
    },
  };
}
