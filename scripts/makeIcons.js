// Renders assets/icon.svg to every bitmap icon: `node scripts/makeIcons.js <path to Chrome>`.
// Android 8 and later draw res/drawable/ic_launcher_*.xml instead, which repeat the SVG's paths.
import { copyFileSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

/** @param {string} path */
const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const ANDROID_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_IMAGES = 'ios/CheckInScanner/Images.xcassets';

/** @type {{ path: string, size: number, rounded?: boolean }[]} */
const ICONS = [
  { path: 'public/icon-192.png', size: 192 },
  { path: 'public/icon-512.png', size: 512 },
  { path: 'public/apple-touch-icon.png', size: 180 },
  { path: `${IOS_IMAGES}/AppIcon.appiconset/icon.png`, size: 1024 },
  { path: `${IOS_IMAGES}/LaunchIcon.imageset/icon.png`, size: 480 },
  ...Object.entries(ANDROID_SIZES).map(([density, size]) => ({
    path: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    size,
    rounded: true,
  })),
];

const svg = readFileSync(inProject('assets/icon.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { path, size, rounded = false } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; border-radius: ${rounded ? 20 : 0}% }</style>${svg}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path: inProject(path), omitBackground: rounded });
}
await browser.close();
copyFileSync(inProject('assets/icon.svg'), inProject('public/icon.svg'));
