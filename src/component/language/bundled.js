/** Metro bundles every catalogue in the folder, so a new language needs no line here. */
// @ts-expect-error `require.context` is Metro's own.
const files = require.context('../../../languages', false, /\.json$/); // eslint-disable-line no-undef

/** @type {Record<string, Record<string, string>>} By path. */
export const CATALOGUE_FILES = Object.fromEntries(
  files.keys().map((/** @type {string} */ path) => [path, files(path)]),
);
