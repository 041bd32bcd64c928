import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { defineConfig, transformWithOxc } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/** React Native code keeps its JSX in `.js` files. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

const COMPRESSORS = {
  gz: promisify(gzip),
  br: (data) =>
    promisify(brotliCompress)(data, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

/** A whole team loads the app at once over a venue's network, so it is compressed ahead of time. */
const precompress = {
  name: 'precompress',
  async writeBundle({ dir }) {
    const assets = join(dir, 'assets');
    const files = (await readdir(assets)).filter((file) => /\.(js|wasm|ttf)$/.test(file));
    const jobs = files.flatMap((file) =>
      Object.entries(COMPRESSORS).map(async ([extension, compress]) => {
        const path = join(assets, file);
        await writeFile(`${path}.${extension}`, await compress(await readFile(path)));
      }),
    );
    await Promise.all(jobs);
  },
};

const offline = VitePWA({
  injectRegister: false,
  manifest: {
    name: 'Check-In Scanner',
    short_name: 'Check-In',
    display: 'standalone',
    background_color: '#101828',
    theme_color: '#101828',
    icons: [192, 512].map((size) => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
  workbox: {
    globPatterns: ['**/*.{html,js,wasm,ttf,wav,svg}'],
    maximumFileSizeToCacheInBytes: 4_000_000,
    // Only the app's own address: every other path is the server's to answer.
    navigateFallbackAllowlist: [/^\/(\?|$)/],
    // A new version is cached at once and shows at the next load. The open page is left alone.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
});

export default defineConfig({
  plugins: [jsxInJs, offline, precompress],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'],
  },
  worker: { format: 'es' },
  build: {
    // The server's content security policy allows no data: URLs.
    assetsInlineLimit: 0,
    // One file, since a door needs all of it before it can go offline.
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // Libraries mark files with "use client", which means nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
