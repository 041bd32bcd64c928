import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { launchBrowser, skipWithoutBrowser } from '../support/browser.js';
import { SWEEP } from '../support/sweep.js';
import { walk } from './organizerWalk.js';

const SCHEMES = SWEEP.skip ? ['light'] : ['dark', 'light'];

/** Runs in the page. */
async function findings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
    ),
    ...(document.documentElement.scrollWidth > innerWidth ? ['wider than the window'] : []),
  ];
}

test(
  'an organizer runs a whole event from the page, which passes axe and fits a small phone',
  { skip: skipWithoutBrowser },
  async (t) => {
    const browser = await launchBrowser();
    t.after(() => browser.close());
    const found = [];
    await walk(browser, async (name, page) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await page.evaluate(axe.source);
      for (const colorScheme of SCHEMES) {
        await page.emulateMedia({ colorScheme });
        found.push(
          ...(await page.evaluate(findings)).map((one) => `${name}, ${colorScheme}: ${one}`),
        );
      }
    });
    assert.deepEqual(found, []);
  },
);
