import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { it } from 'node:test';
import { iconsNamedIn } from '../../web/iconFont.js';
import { describeInBrowser } from './venue.js';

it('finds the icons that source names by a string or a template', () => {
  const names = ['bell', 'bell-off', 'cog', 'flag', 'flag-outline', 'home', 'wifi', 'wifi-off'];
  const source = `<Icon name="cog" /> on ? 'bell' : 'bell-off'; \`wifi\${end}\`; \`\${a}-outline\`;
    \`\${a}-\${b}\`; // go home`;
  assert.deepEqual(iconsNamedIn(source, names), [
    'bell',
    'bell-off',
    'cog',
    'flag-outline',
    'wifi',
    'wifi-off',
  ]);
});

/** Runs in the page. The icons that would be drawn as a question mark, a box or nothing. */
async function brokenIcons() {
  const font = '24px MaterialDesignIcons';
  await document.fonts.load(font);
  const icons = [...document.querySelectorAll('[style*="MaterialDesignIcons"]')];
  const pictureOf = (text) => {
    const context = new OffscreenCanvas(32, 32).getContext('2d');
    context.font = font;
    context.fillText(text, 0, 24);
    return context.getImageData(0, 0, 32, 32).data.join();
  };
  const broken = ['?', '\u{FFFF0}', ''].map(pictureOf);
  const texts = icons.map(({ textContent }) => textContent);
  return { drawn: texts.length, broken: texts.filter((text) => broken.includes(pictureOf(text))) };
}

describeInBrowser('the icon font', (venue) => {
  it('is a small part of the whole one', () => {
    const fonts = readdirSync('dist/assets').filter((file) => /\.(woff2|ttf)$/.test(file));
    assert.equal(fonts.length, 1);
    assert.ok(statSync(`dist/assets/${fonts[0]}`).size < 50_000);
  });

  it('draws the icons of every tab', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    for (const tab of ['sessions', 'history', 'status']) await phone.tap(`tab-${tab}`);
    const { drawn, broken } = await phone.page.evaluate(brokenIcons);
    assert.ok(drawn > 4);
    assert.deepEqual(broken, []);
  });
});
