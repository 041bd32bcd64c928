/** In pixels. A tile must fit inside a small barcode. */
const TILE = 64;
/** Only some rows are looked at. The step is no multiple of a likely width of a bar. */
const ROW_STEP = 7;
/** Bars of faint contrast still reach this, and the lone edge of a sheet or a phone seldom does. */
const LEAST_STRENGTH = 700;
/** In radians. */
const AGREEMENT = 0.2;

/**
 * Finds the most striped place in a picture, by the structure tensor of each tile.
 * @param {{data: Uint8ClampedArray, width: number, height: number}} image In RGBA.
 * @returns {number | null} How far its bars are turned clockwise from upright, in radians. Null if
 *   nothing looks like bars.
 */
export function barTilt({ data, width, height }) {
  const row = 4 * width;
  const tiles = [];
  for (let top = 1; top + TILE < height; top += TILE) {
    for (let left = 1; left + TILE < width; left += TILE) {
      let [cos, sin, count] = [0, 0, 0];
      for (let y = top; y < top + TILE; y += ROW_STEP) {
        for (let x = left; x < left + TILE; x += 1) {
          // Scharr's gradient of the green channel, which is the truest to the angle for its size.
          const at = y * row + 4 * x + 1;
          const falling = data[at + row + 4] - data[at - row - 4];
          const rising = data[at - row + 4] - data[at + row - 4];
          const across = (3 * (falling + rising) + 10 * (data[at + 4] - data[at - 4])) / 16;
          const down = (3 * (falling - rising) + 10 * (data[at + row] - data[at - row])) / 16;
          // The angle is doubled, so that the two edges of a bar add up.
          cos += across * across - down * down;
          sin += 2 * across * down;
          count += 1;
        }
      }
      const strength = Math.hypot(cos, sin) / count;
      if (strength > LEAST_STRENGTH) tiles.push({ strength, cos, sin });
    }
  }
  if (tiles.length === 0) return null;
  // One tile can be some degrees off, so all that roughly agree with the strongest are added up.
  const best = tiles.reduce((a, b) => (b.strength > a.strength ? b : a));
  const agreeing = tiles.filter(
    ({ cos, sin }) =>
      Math.abs(Math.atan2(sin * best.cos - cos * best.sin, cos * best.cos + sin * best.sin)) <
      2 * AGREEMENT,
  );
  const sum = (/** @type {'cos' | 'sin'} */ part) =>
    agreeing.reduce((total, tile) => total + tile[part], 0);
  return Math.atan2(sum('sin'), sum('cos')) / 2;
}
