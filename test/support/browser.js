import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const { CHROME_PATH, CI, PATH = '' } = process.env;

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

const INSTALLED_AT = {
  darwin: ['/Applications', join(homedir(), 'Applications')].flatMap((folder) =>
    ['Google Chrome', 'Chromium'].map((app) => join(folder, `${app}.app/Contents/MacOS/${app}`)),
  ),
  win32: ['PROGRAMFILES', 'PROGRAMFILES(X86)', 'LOCALAPPDATA']
    .flatMap((name) => process.env[name] ?? [])
    .flatMap((folder) =>
      ['Google/Chrome', 'Chromium'].map((app) => join(folder, app, 'Application/chrome.exe')),
    ),
};

const NO_BROWSER = CHROME_PATH
  ? `CHROME_PATH names ${CHROME_PATH}, which does not exist.`
  : 'Neither Chrome nor Chromium was found. Install one, or set CHROME_PATH.';

/**
 * Chrome gives each new window a spare process and two hidden pages for its address bar, which cost
 * half as much as the app. Naming those replaces Playwright's own list, so the rest is from there.
 */
const UNUSED_FEATURES = [
  ...['SpareRendererForSitePerProcess', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'],
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** The path of Chrome or Chromium, or null. CHROME_PATH, when set, is the only place looked. */
function findBrowser() {
  const suffix = process.platform === 'win32' ? '.exe' : '';
  const onPath = PATH.split(delimiter).flatMap((folder) =>
    COMMANDS.map((command) => join(folder, command + suffix)),
  );
  const places = CHROME_PATH
    ? [CHROME_PATH]
    : [...onPath, ...(INSTALLED_AT[process.platform] ?? [])];
  return places.find((path) => existsSync(path)) ?? null;
}

/** For node:test's `skip`. Under CI nothing is skipped, so a missing browser fails. */
export const skipWithoutBrowser =
  findBrowser() || CI === 'true' ? false : `Browser tests skipped. ${NO_BROWSER}`;

/**
 * Starts the browser with a fake camera, so that no test ever opens a real one.
 * @param {{video?: string}} [options] A .y4m file for the camera to play in a loop.
 */
export function launchBrowser({ video } = {}) {
  const executablePath = findBrowser();
  if (!executablePath) throw new Error(NO_BROWSER);
  if (!existsSync('dist/index.html')) throw new Error('The app is not built. Run npm run build.');
  const args = [
    // Without a video it shows no code, so more frames would only keep the decoder busy.
    '--use-fake-device-for-media-stream=fps=5',
    '--deny-permission-prompts',
    `--disable-features=${UNUSED_FEATURES}`,
  ];
  if (video) args.push(`--use-file-for-fake-video-capture=${video}`);
  return chromium.launch({ executablePath, args });
}
