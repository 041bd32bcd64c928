/**
 * Photographs each of the organizer's pages on a laptop and a small phone into screenshots/organize/,
 * and redraws docs/organize.png.
 */
import { mkdirSync } from 'node:fs';
import { launchBrowser } from '../support/browser.js';
import { walk } from './organizerWalk.js';

const FOLDER = 'screenshots/organize';
const VARIANTS = [
  { viewport: { width: 960, height: 720 }, colorScheme: 'light' },
  { viewport: { width: 320, height: 720 }, colorScheme: 'dark' },
  { viewport: { width: 320, height: 720 }, colorScheme: 'light' },
];

mkdirSync(FOLDER, { recursive: true });
const browser = await launchBrowser();
const sheet = await browser.newPage({ viewport: { width: 1700, height: 720 } });

async function saveSideBySide(pictures, path, style = '') {
  const images = pictures.map(
    (png) =>
      `<img style="outline:1px solid #d0d5dd" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await sheet.setContent(
    `<div style="display:inline-flex;align-items:start;gap:12px;padding:1px;${style}">${images.join('')}</div>`,
  );
  await sheet.locator('div').screenshot({ path, omitBackground: true });
}

const taken = {};
await walk(browser, async (name, page) => {
  taken[name] = [];
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    taken[name].push(await page.screenshot({ fullPage: true }));
  }
  await saveSideBySide(taken[name], `${FOLDER}/${name}.png`);
})
  .then(() =>
    saveSideBySide(
      [taken.event[0], taken.guests[2]],
      'docs/organize.png',
      'height:720px;overflow:hidden',
    ),
  )
  .finally(() => browser.close());
