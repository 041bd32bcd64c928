import { PASSWORD } from '../support/server.js';
import { wordsIn } from './words.js';

/** Generous, since it is only ever used up by a test that fails. */
const PATIENCE = 20_000;

/** Runs in the page. A card lasts 2 s, which a busy machine could miss, so each one is noted. */
function noteCards() {
  const seen = new WeakSet();
  window.cards = [];
  new MutationObserver(() => {
    const card = document.querySelector('[data-testid="result-card"]');
    if (!card || seen.has(card)) return;
    seen.add(card);
    const note = {
      text: card.innerText,
      fill: getComputedStyle(card).backgroundColor,
      announced: card.closest('[role="alert"]') !== null,
    };
    window.cards.push(note);
    requestAnimationFrame(() => (note.drawnAt = performance.now()));
  }).observe(document, { childList: true, subtree: true });
}

/** Runs in the page. Keeps the service worker from storing the app until `install` is called. */
function putInstallOff() {
  const asked = new Promise((install) => Object.assign(window, { install }));
  if (!isSecureContext) return;
  const { register } = ServiceWorkerContainer.prototype;
  ServiceWorkerContainer.prototype.register = function (...args) {
    return asked.then(() => register.apply(this, args));
  };
}

/** Names a fill as a person would, whatever the theme's exact values. */
export function colourOf(fill) {
  const [red, green, blue] = fill.match(/\d+/g).map(Number);
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < 40) return 'grey';
  if (blue > red && blue > green) return green > red ? 'blue' : 'violet';
  if (green > red) return 'green';
  if (green > 0.7 * red) return 'amber';
  return green > 0.4 * red ? 'orange' : 'red';
}

/**
 * One member of staff's browser, with storage of its own. The camera is refused unless permitted.
 * @param {import('playwright-core').Browser} browser
 * @param {string} url
 * @param {import('playwright-core').BrowserContextOptions &
 *   {prepare?: () => void, installsWhenAsked?: boolean}} [options] `prepare` runs in the page before
 *   the app. With `installsWhenAsked`, the app is stored only for a test that calls `isInstalled`.
 */
export async function openPhone(browser, url, { prepare, installsWhenAsked, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 760 },
    locale: 'en-GB',
    // Half an hour off any event's zone, so that a time shown in the wrong one is noticed.
    timezoneId: 'Asia/Kolkata',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE);
  await context.addInitScript(noteCards);
  if (installsWhenAsked) await context.addInitScript(putInstallOff);
  if (prepare) await context.addInitScript(prepare);

  const requests = [];
  const errors = [];
  const page = await context.newPage();
  context.on('request', (request) => requests.push(request.url()));
  context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  context.on('weberror', (error) => errors.push(String(error.error())));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await page.goto(url);

  const id = (testId) => page.getByTestId(testId);
  const words = wordsIn(options.locale ?? 'en');
  const phone = {
    words,
    context,
    page,
    requests,
    errors,
    id,
    tap: (testId) => id(testId).click(),
    /** Resolves once a further tap would no longer be the second half of a double tap. */
    rests: () => id('tap-shield').first().waitFor({ state: 'detached' }),
    /** Where a finger would go for a control, once it could. */
    async spotOf(control) {
      await control.click({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      return [x + width / 2, y + height / 2];
    },
    press: (name) => page.getByRole('button', { name: words(name), exact: true }).click(),
    /** Waits for text to be on screen, anywhere or within a test id. */
    sees: (text, testId) =>
      (testId ? id(testId).filter({ hasText: words(text) }) : page.getByText(words(text)))
        .filter({ visible: true })
        .first()
        .waitFor(),
    isOn: (tab) => id(`tab-${tab}`).and(page.locator('[aria-selected="true"]')).waitFor(),
    hasQueued: (count) => phone.sees(new RegExp(`^${count}$`), 'queue-count'),

    async signIn({ email }, password = PASSWORD) {
      await id('email').fill(email);
      await id('password').fill(password);
      await phone.tap('sign-in');
    },
    async enter(staff, sessionId) {
      await phone.signIn(staff);
      await phone.tap(`session-${sessionId}`);
      await id('code-input').waitFor();
    },
    async setOnline(online) {
      await context.setOffline(!online);
      await phone.sees(online ? 'Online' : 'Offline', 'connection-badge');
    },
    /** Resolves once the app can open with no network. */
    async isInstalled() {
      await page.evaluate(() => window.install?.());
      await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    },

    /** Every card since the page loaded, once there have been `count`. */
    async cards(count = 0) {
      await page.waitForFunction((least) => window.cards.length >= least, count);
      const cards = await page.evaluate(() => window.cards);
      return cards.map((card) => ({ ...card, colour: colourOf(card.fill) }));
    },
    /** Taps the card away, unless its time has already run out. */
    closeCard: () =>
      id('result-card').evaluateAll((cards) => cards.forEach((card) => card.click())),
    /** Types a code and gives its card. */
    async scan(code) {
      const before = (await phone.cards()).length;
      await id('code-input').fill(code);
      await id('code-input').press('Enter');
      return (await phone.cards(before + 1))[before];
    },
  };
  return phone;
}
