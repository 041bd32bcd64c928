/** @type {Record<string, Record<string, string>>} By path. All are bundled, so that any works offline. */
export const CATALOGUE_FILES = import.meta.glob('../../../languages/*.json', {
  eager: true,
  import: 'default',
});
