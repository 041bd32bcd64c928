import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { defineConfig, transformWithOxc } from 'vite';
import { iconFont } from './web/iconFont.js';
import { offline } from './web/offline.js';

/** React Native code keeps its JSX in `.js` files. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

const COMPRESSORS = { gz: promisify(gzip), br: promisify(brotliCompress) };

/** A whole team loads the app at once over a venue's network, so it is compressed ahead of time. */
const precompress = {
  name: 'precompress',
  async writeBundle({ dir }) {
    const assets = join(dir, 'assets');
    const files = (await readdir(assets)).filter((file) => /\.(js|wasm)$/.test(file));
    const jobs = files.flatMap((file) =>
      Object.entries(COMPRESSORS).map(async ([extension, compress]) => {
        const path = join(assets, file);
        await writeFile(`${path}.${extension}`, await compress(await readFile(path)));
      }),
    );
    await Promise.all(jobs);
  },
};

export default defineConfig({
  plugins: [jsxInJs, iconFont('src'), offline, precompress],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Paper asks for the entry that brings the whole font with it.
      { find: /^(.+\/material-design-icons)$/, replacement: '$1/static' },
    ],
    extensions: ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'],
  },
  worker: { format: 'es' },
  build: {
    // The staff guide names these. The decoder needs OffscreenCanvas, which came in Safari 16.4.
    target: ['chrome111', 'firefox114', 'safari16.4', 'ios16.4'],
    // The server's content security policy allows no data: URLs.
    assetsInlineLimit: 0,
    // One file, since a door needs all of it before it can go offline.
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // Libraries mark files with "use client", which means nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
