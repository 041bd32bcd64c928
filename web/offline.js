import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SOURCE = new URL('./serviceWorker.js', import.meta.url);

/**
 * Writes the service worker for the files of a build. Its name stays `sw.js` in every version,
 * since that is where an installed copy looks for the next.
 * @param {string} dir
 * @param {string[]} names
 */
async function writeServiceWorker(dir, names) {
  const files = [];
  for (const name of names.toSorted()) {
    const hash = createHash('sha256').update(await readFile(join(dir, name)));
    files.push({ path: `/${name}`, integrity: `sha256-${hash.digest('base64')}` });
  }
  const source = await readFile(SOURCE, 'utf8');
  await writeFile(join(dir, 'sw.js'), `self.FILES = ${JSON.stringify(files)};\n\n${source}`);
}

/**
 * The pictures that libraries bring are never shown, so they are not kept.
 * @type {import('vite').Plugin}
 */
export const offline = {
  name: 'offline',
  writeBundle: ({ dir = 'dist' }, bundle) =>
    writeServiceWorker(dir, [
      ...Object.keys(bundle).filter((name) => !name.endsWith('.png')),
      'icon.svg',
      'manifest.webmanifest',
    ]),
};
