/**
 * Guests in order of name, in short blocks. Each block has a Bloom filter of its three-letter
 * runs, so a search reads only the few blocks that may hold every word.
 */

/**
 * @typedef {object} Line
 * @property {string} code
 * @property {string} name Folded.
 * @property {string} text The folded name and code. It gives the order, and then `code` does.
 * @property {boolean} isAwaited
 */

/**
 * @typedef {object} Block
 * @property {Line[]} lines
 * @property {number} awaited How many of them are.
 * @property {Seal | null} seal Null from a change of its lines until `sealOne` gets to it.
 */
/** @typedef {{filter: Uint8Array, names: string, nameEnds: number[], texts: string, textEnds: number[]}} Seal */

const BLOCK_LIMIT = 96;
const FILTER_BYTES = 2048;
/** A shorter word would be found in too many codes by chance. */
const RUN = 3;

/**
 * Three shifts take a letter out of the hash, so it stands for the last run.
 * @param {number} hash
 * @param {number} letter
 */
const roll = (hash, letter) => ((hash << 5) ^ (letter * 157)) & 0x7fff;

/** @param {string} text */
function filterOf(text) {
  const filter = new Uint8Array(FILTER_BYTES);
  for (let at = 0, hash = 0, { length } = text; at < length; at += 1) {
    hash = roll(hash, text.charCodeAt(at));
    filter[(hash >> 3) % FILTER_BYTES] |= 1 << (hash & 7);
  }
  return filter;
}

/** @param {string} word */
function hashesOf(word) {
  let hash = 0;
  return word
    .split('')
    .map((letter) => (hash = roll(hash, letter.charCodeAt(0))))
    .slice(RUN - 1);
}

/**
 * How many of the first `length` places come before the wanted one.
 * @param {number} length
 * @param {(index: number) => boolean} isBefore
 */
function bisect(length, isBefore) {
  let low = 0;
  for (let high = length; low < high;) {
    const middle = (low + high) >> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * @param {Line} a
 * @param {Line} b
 */
const precedes = (a, b) => a.text < b.text || (a.text === b.text && a.code < b.code);

/** @param {string[]} texts */
function endsOf(texts) {
  let end = 0;
  return texts.map((text) => (end += text.length + 1));
}

/**
 * @param {Line[]} lines
 * @returns {Seal}
 */
function sealOf(lines) {
  const names = lines.map(({ name }) => name);
  const texts = lines.map(({ text }) => text);
  const joined = texts.join('\n');
  return {
    filter: filterOf(joined),
    names: names.join('\n'),
    nameEnds: endsOf(names),
    texts: joined,
    textEnds: endsOf(texts),
  };
}

/**
 * @param {Line} line
 * @param {string[]} words
 */
function hasAll(line, words) {
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    if (!(word.length < RUN ? line.name : line.text).includes(word)) return false;
  }
  return true;
}

/**
 * If a block holds every word: its lines with the one that comes last, which is likely the rarest.
 * @param {Line[]} lines
 * @param {Seal} seal
 * @param {string[]} words
 */
function candidates(lines, seal, words) {
  let word = '';
  let at = -1;
  for (let index = 0; index < words.length; index += 1) {
    const next = words[index];
    const first = (next.length < RUN ? seal.names : seal.texts).indexOf(next);
    if (first < 0) return null;
    if (first <= at) continue;
    word = next;
    at = first;
  }
  const text = word.length < RUN ? seal.names : seal.texts;
  const ends = word.length < RUN ? seal.nameEnds : seal.textEnds;
  const found = [];
  for (let line = 0; at >= 0; at = text.indexOf(word, ends[line])) {
    while (ends[line] <= at) line += 1;
    found.push(lines[line]);
  }
  return found;
}

export function createNameIndex() {
  /** @type {Block[]} */
  const blocks = [{ lines: [], awaited: 0, seal: null }];
  const unsealed = new Set(blocks);

  /** @param {Line} line */
  const placeOf = (line) =>
    bisect(blocks.length - 1, (at) => !precedes(line, blocks[at + 1].lines[0]));

  /** @param {Block} block */
  function unseal(block) {
    block.seal = null;
    unsealed.add(block);
  }

  return {
    /** @param {Line} line */
    add(line) {
      const place = placeOf(line);
      const block = blocks[place];
      const { lines } = block;
      lines.splice(
        bisect(lines.length, (at) => precedes(lines[at], line)),
        0,
        line,
      );
      block.awaited += +line.isAwaited;
      unseal(block);
      if (lines.length <= BLOCK_LIMIT) return;
      const moved = lines.splice(BLOCK_LIMIT / 2);
      const next = {
        lines: moved,
        awaited: moved.filter((one) => one.isAwaited).length,
        seal: null,
      };
      block.awaited -= next.awaited;
      blocks.splice(place + 1, 0, next);
      unseal(next);
    },

    /** @param {Line} line */
    remove(line) {
      const place = placeOf(line);
      const block = blocks[place];
      block.lines.splice(block.lines.indexOf(line), 1);
      block.awaited -= +line.isAwaited;
      unseal(block);
      if (block.lines.length === 0 && place > 0) blocks.splice(place, 1);
    },

    /**
     * @param {Line} line
     * @param {boolean} isAwaited
     */
    setAwaited(line, isAwaited) {
      blocks[placeOf(line)].awaited += +isAwaited - +line.isAwaited;
      line.isAwaited = isAwaited;
    },

    /** Makes one changed block quick to search again. Returns false when none was left. */
    sealOne() {
      const [block] = unsealed;
      if (block) block.seal = sealOf(block.lines);
      return unsealed.delete(block);
    },

    /**
     * Offers each line that holds every word, in order, until `take` returns false.
     * @param {{words: string[], awaitedOnly: boolean}} query
     * @param {(line: Line) => boolean} take
     */
    find({ words, awaitedOnly }, take) {
      const bits = words.flatMap(hashesOf);
      const bytes = bits.map((bit) => (bit >> 3) % FILTER_BYTES);
      const masks = bits.map((bit) => 1 << (bit & 7));
      for (let place = 0; place < blocks.length; place += 1) {
        const { lines, seal, awaited } = blocks[place];
        if (awaitedOnly && awaited === 0) continue;
        /** @type {Line[] | null} */
        let offered = lines;
        if (seal && words.length > 0) {
          let index = 0;
          while (index < bits.length && seal.filter[bytes[index]] & masks[index]) index += 1;
          offered = index < bits.length ? null : candidates(lines, seal, words);
        }
        for (let index = 0; offered && index < offered.length; index += 1) {
          const line = offered[index];
          if ((line.isAwaited || !awaitedOnly) && hasAll(line, words) && !take(line)) return;
        }
      }
    },
  };
}
