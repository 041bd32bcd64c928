/**
 * Photographs every screen and state into screenshots/, one sheet each, and redraws docs/scan.png.
 * Run it with `npm run screenshots`, or with `-- de` for a language.
 */
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { scaleText } from './largeText.js';
import { holdStill } from './tour/holdStill.js';
import { tour } from './tour/index.js';
import { createVenue, TICKETS } from './venue.js';
import { writeVideo } from './video.js';

const [language] = process.argv.slice(2);
const FOLDER = join('screenshots', language ?? 'en');
const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 760 };
const VARIANTS = [
  { viewport: USUAL, colorScheme: 'light', textScale: 1 },
  { viewport: USUAL, colorScheme: 'dark', textScale: 1 },
  { viewport: SMALL, colorScheme: 'light', textScale: 1 },
  { viewport: SMALL, colorScheme: 'dark', textScale: 1 },
  { viewport: SMALL, colorScheme: 'light', textScale: 2 },
];

async function saveSideBySide(sheet, pictures, path, background) {
  const images = pictures.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const row = `display:inline-flex;align-items:start;gap:12px;background:${background}`;
  await sheet.setContent(`<div style="${row}">${images.join('')}</div>`);
  await sheet.locator('div').screenshot({ path, omitBackground: true });
}

/** Runs `work` with a camera that sees `codes`. */
async function withCamera(codes, work) {
  const venue = createVenue();
  venue.locale = language ?? venue.locale;
  await venue.open({ video: writeVideo(join(FOLDER, 'camera.y4m'), [codes]) });
  try {
    await work(venue, await venue.browser.newPage({ viewport: { width: 1900, height: 800 } }));
  } finally {
    await venue.close();
  }
}

const photographTour = (venue, sheet) =>
  tour(venue, async (name, { page }) => {
    const pictures = [];
    for (const { viewport, colorScheme, textScale } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(150);
      await page.evaluate(scaleText, textScale);
      await page.waitForTimeout(50);
      pictures.push(await page.screenshot());
      await page.evaluate(scaleText, 1);
    }
    await page.setViewportSize(USUAL);
    await saveSideBySide(sheet, pictures, join(FOLDER, `${name}.png`), '#888');
  });

async function photographScan(venue, sheet) {
  const [ada, ben, ...others] = TICKETS;
  const event = await venue.addEvent({ tickets: [{ ...ada, note: 'Table 14' }, ben, ...others] });
  await (await venue.door(event, { staff: event.lead, sessionId: event.sideDoor })).scan(ben.code);
  const phone = await venue.door(event, { prepare: holdStill, permissions: ['camera'] });
  const pictures = [];
  async function take(text, testId) {
    await phone.sees(text, testId);
    await phone.page.waitForTimeout(600);
    pictures.push(await phone.page.screenshot());
  }
  await phone.page.keyboard.press('Shift');
  await take('Admit', 'result-card');
  await phone.scan(ben.code);
  await take('Duplicate', 'result-card');
  await phone.tap('result-card');
  await phone.tap('find-guest');
  await take('Cleo', 'guest-row');
  await saveSideBySide(sheet, pictures, 'docs/scan.png', 'none');
}

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
if (!language) await withCamera([{ format: 'qr', text: TICKETS[0].code }], photographScan);
await withCamera([], photographTour);
