import assert from 'node:assert/strict';
import { it } from 'node:test';
import axe from 'axe-core';
import { lostWords, scaleText } from '../browser/largeText.js';
import { tour } from '../browser/tour/index.js';
import { describeInBrowser } from '../browser/venue.js';

/** Runs in the page. */
async function axeFindings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Runs in the page. */
function layoutFindings() {
  const all = (selector) => [...document.querySelectorAll(selector)];
  const shown = (selector) => all(selector).filter((node) => node.offsetParent);
  const nameOf = (node) => node.dataset.testid ?? node.ariaLabel ?? node.innerText;
  const isCovered = (node) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    return !node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  const controls = shown('button, input, [role="tab"]');
  const ids = all('[data-testid]')
    .map(nameOf)
    .filter((id) =>
      /^(result-card|code-input|queue-count|connection-badge|conflict-banner|sync-now|sign-out|find-guest|last-scan|tab-.*)$/.test(
        id,
      ),
    );
  const mustStayFree = all('[role="dialog"]').length
    ? []
    : shown(
        '[data-testid="code-input"], [data-testid="result-card"], [data-testid="find-guest"], [data-testid^="tab-"]',
      );
  return [
    ...controls
      .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 48)
      .map((node) => `under 48 dp: ${nameOf(node)}`),
    ...shown('[dir="auto"]')
      .filter((node) => !node.closest('[data-testid^="filter-"]'))
      .filter((node) => node.getBoundingClientRect().right > innerWidth)
      .map((node) => `off the screen: ${nameOf(node)}`),
    ...mustStayFree.filter(isCovered).map((node) => `covered: ${nameOf(node)}`),
    ...ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `drawn twice: ${id}`),
  ];
}

/** The tour's events, guests and addresses that no bar has room for. */
const LONG_NAMES = /Gala|Festival|Wolfeschlegel|Gold sponsor|Okoro family|@|\p{sc=Arabic}/u;

async function largeTextFindings(page) {
  await page.evaluate(scaleText, 2);
  await drawn(page);
  const lost = await page.evaluate(lostWords);
  await page.evaluate(scaleText, 1);
  return lost
    .filter(({ text }) => !LONG_NAMES.test(text))
    .map(({ word, how, text }) => `${how} with large text: "${word}" of "${text}"`);
}

const drawn = (page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

export function sweepScreens(locale, schemes) {
  describeInBrowser('every screen and state, at 320 dp', (venue) => {
    it(`has no serious axe finding in ${locale}, and keeps its controls in reach and its words whole`, async () => {
      venue.locale = locale;
      const findings = [];
      await tour(venue, async (name, { page }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
        for (const colorScheme of schemes) {
          await page.emulateMedia({ colorScheme });
          await drawn(page);
          const found = [
            ...(await page.evaluate(axeFindings)),
            ...(await page.evaluate(layoutFindings)),
          ];
          findings.push(...found.map((finding) => `${name}, ${colorScheme}: ${finding}`));
        }
        findings.push(...(await largeTextFindings(page)).map((one) => `${name}: ${one}`));
      });
      assert.deepEqual(findings, []);
    });
  });
}
