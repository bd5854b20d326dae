import type { InlineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.js', '.ts', '.tsx'];

interface ViteOptions {
  port: number;
  photoServerUrl: string;
  isProduction: boolean;
}

export function createViteConfig({
  port,
  photoServerUrl,
  isProduction,
}: ViteOptions): InlineConfig {
  const define = { __DEV__: String(!isProduction), global: 'globalThis' };
  return {
    root: __dirname,
    configFile: false,
    logLevel: 'warn',
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    build: { outDir: '../build/preview', emptyOutDir: true },
    server: {
      port,
      strictPort: true,
      proxy: { '^/(photos|uploads|p|privacy)(/|$)': photoServerUrl },
    },
    preview: { port },
  };
}
