import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const PACKAGE = 'node_modules/@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = 'glyphmaps/MaterialDesignIcons.json';

/** The icons that Paper's Chip draws unasked. */
const PAPER_ICONS = ['check', 'close'];

const QUOTED_WORD = /(?<=['"`])[a-z\d-]+(?=['"`])/g;
const TEMPLATE = /(?<=`)(?:[a-z\d-]|\$\{[^}]*\})+(?=`)/g;

/**
 * Every icon that source text can name: by a string, or by a template such as `${name}-outline`,
 * which takes all that it could stand for. The type check refuses a name made in any other way.
 * @param {string} source
 * @param {string[]} names
 */
export function iconsNamedIn(source, names) {
  const words = new Set(source.match(QUOTED_WORD));
  const templates = (source.match(TEMPLATE) ?? [])
    .map((template) => template.replaceAll(/\$\{[^}]*\}/g, '.*'))
    .filter((pattern) => /[a-z]/.test(pattern))
    .map((pattern) => new RegExp(`^${pattern}$`));
  return names.filter((name) => words.has(name) || templates.some((shape) => shape.test(name)));
}

/**
 * A Vite plugin that cuts the icon font, and its table of 7,000 names, down to the app's icons.
 * @param {string} folder The app's source.
 * @returns {import('vite').Plugin}
 */
export function iconFont(folder) {
  const all = JSON.parse(readFileSync(join(PACKAGE, GLYPH_MAP), 'utf8'));
  const source = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
  const used = [...PAPER_ICONS, ...iconsNamedIn(source, Object.keys(all))];
  const glyphs = Object.fromEntries(used.map((name) => [name, all[name]]));

  return {
    name: 'icon-font',
    enforce: 'pre',
    async buildStart() {
      const whole = readFileSync(join(PACKAGE, 'fonts/MaterialDesignIcons.ttf'));
      const text = String.fromCodePoint(...Object.values(glyphs));
      const font = await subsetFont(whole, text, { targetFormat: 'woff2' });
      this.emitFile({ type: 'asset', name: 'icons.woff2', source: font });
    },
    load: {
      filter: { id: new RegExp(`${GLYPH_MAP}$`) },
      handler: () => JSON.stringify(glyphs),
    },
    transformIndexHtml(_html, { bundle = {} }) {
      const file = Object.keys(bundle).find((name) => name.endsWith('.woff2'));
      const face = `font-family: MaterialDesignIcons; font-display: block; src: url(/${file});`;
      return [{ tag: 'style', children: `@font-face { ${face} }`, injectTo: 'head' }];
    },
  };
}
