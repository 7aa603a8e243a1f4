import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../build', import.meta.url));

// The `.web` extensions select third-party packages' own web builds; src/ has no such file.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: `${BUILD_DIRECTORY}/vite`,
  clearScreen: false,
  logLevel: 'warn',
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: `${BUILD_DIRECTORY}/preview`,
    emptyOutDir: true,
    // Only tests load this build, and their stack traces need the names.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // Libraries' "use client" directives mean nothing without server rendering.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
