/** Which tickets a query finds, and in what order. Find, History and `ticket find` all ask this. */
import { contract, fold, piecesOf, spellingsOf } from './searchText.js';

/**
 * @typedef {Partial<Record<'code' | 'holderName' | 'otherName' | 'buyerName' | 'order' | 'note'
 *   | 'ticketType', string | null>> & {erased?: unknown}} Searchable
 */

/**
 * A ticket as one folded text, with a space on both sides of each word. It has five parts: every
 * spelling of the holder's name, those words run together, the details (buyer, order, notes and
 * type), those run together, and the code. The numbers say where each part starts.
 * @typedef {object} Prepared
 * @property {string} name The holder's name alone, which orders equal matches.
 * @property {number} nameLength In letters, which is the same however it is spelled or spaced.
 * @property {string} text
 * @property {number} nameRunsAt
 * @property {number} detailsAt
 * @property {number} detailRunsAt
 * @property {number} codeAt
 */

// How well a word fits a ticket, best first.
const AS_WRITTEN = 0;
const OTHER_SPELLING = 1;
const STARTS_NAME = 2;
const IS_DETAIL = 3;
const IN_NAME = 4;
const IN_DETAIL = 5;
const ENDS_CODE = 6;
const IN_CODE = 7;
const NO_FIT = 8;

// A ticket's rank is one of those fits, but for these two. Lower is better.
const EXACT = -2;
const EXACT_IN_OTHER_FORM = -1;

/** A shorter word would be found within too many codes and notes by chance. */
const SHORTEST_PART = 3;
/** A shorter word is not contracted, or "joe" would find every John. */
const SHORTEST_CONTRACTED = 4;
/** The most words that are run together, as in "mariadelacruz". */
const LONGEST_RUN = 4;
/** Sorts tickets with no name after all others. */
const NO_NAME = '\uffff';

/** @param {string} words */
const unspaced = (words) => words.replaceAll(' ', '');
/** @param {string} name Folded. */
const lengthOf = (name) => unspaced(contract(name)).length;

/**
 * Neighbouring words with no space between them, as in "vanhoorn". The last word runs on into the
 * first, as in "wangxiaoming" for Xiaoming Wang.
 * @param {string} spelling
 */
function runsOf(spelling) {
  const words = spelling.split(' ');
  let runs = '';
  for (let first = 0; first < words.length; first += 1) {
    let run = words[first];
    for (let next = 1; next < Math.min(words.length, LONGEST_RUN); next += 1) {
      run += words[(first + next) % words.length];
      runs += ` ${run}`;
    }
  }
  return runs;
}

/**
 * @param {Searchable} ticket
 * @returns {Prepared}
 */
export function prepareForSearch(ticket) {
  const { holderName, otherName, buyerName, order, note } = ticket.erased ? {} : ticket;
  const own = spellingsOf(holderName);
  const names = own.concat(spellingsOf(otherName));
  const buyer = spellingsOf(buyerName).concat(order ? fold(order) : []);
  const details = buyer.concat(fold(`${note ?? ''} ${ticket.ticketType ?? ''}`));
  const parts = [
    ` ${names.join(' ')} `,
    `${names.map(runsOf).join('')} `,
    ` ${details.join(' ')} `,
    `${buyer.map(runsOf).join('')} `,
    `|${unspaced(fold(ticket.code ?? ''))}`,
  ];
  const nameRunsAt = parts[0].length;
  const detailsAt = nameRunsAt + parts[1].length;
  const detailRunsAt = detailsAt + parts[2].length;
  const codeAt = detailRunsAt + parts[3].length;
  const name = own[0] ? ` ${own[0]} ` : NO_NAME;
  return {
    name,
    nameLength: lengthOf(own[0] ?? ''),
    text: parts.join(''),
    nameRunsAt,
    detailsAt,
    detailRunsAt,
    codeAt,
  };
}

/**
 * Words that are run together match only from their start, or "ray" would find Nora Young.
 * @param {string} word
 * @returns {(ticket: Prepared) => number}
 */
function fitOfSpelling(word) {
  const [whole, start] = [` ${word} `, ` ${word}`];
  const isLong = word.length >= SHORTEST_PART;
  return ({ name, text, nameRunsAt, detailsAt, detailRunsAt, codeAt }) => {
    const at = text.indexOf(word);
    if (at < 0) return NO_FIT;
    const startAt = text.indexOf(start);
    if (startAt >= 0 && startAt < detailsAt) {
      const wholeAt = text.indexOf(whole, startAt);
      if (wholeAt < 0 || wholeAt >= detailsAt) return STARTS_NAME;
      return wholeAt < name.length - 1 ? AS_WRITTEN : OTHER_SPELLING;
    }
    if (at < nameRunsAt) return IN_NAME;
    if (startAt >= 0) return IN_DETAIL;
    const laterAt = isLong ? text.indexOf(word, detailsAt) : -1;
    if (laterAt < 0) return NO_FIT;
    if (laterAt < detailRunsAt) return IN_DETAIL;
    if (text.endsWith(word)) return ENDS_CODE;
    return text.includes(word, codeAt) ? IN_CODE : NO_FIT;
  };
}

/**
 * @param {string} words They count as one word.
 * @returns {(ticket: Prepared) => number}
 */
function fitOfWord(words) {
  const [word, short] = [words, contract(words)].map(unspaced);
  const asTyped = fitOfSpelling(word);
  if (word.length < SHORTEST_CONTRACTED || short === word) return asTyped;
  const contracted = fitOfSpelling(short);
  return (ticket) => Math.min(asTyped(ticket), Math.max(contracted(ticket), OTHER_SPELLING));
}

/**
 * A ticket matches if it has every word of the query, in any order, or all of them run together.
 * Its rank is the fit of the word that fits worst.
 * @param {string} plain The folded query.
 * @returns {(ticket: Prepared) => number}
 */
function rankOfQuery(plain) {
  const words = plain.split(' ');
  const fits = [...new Set(words)].map(fitOfWord);
  const together = words.length > 1 ? fitOfWord(plain) : null;
  const [phrase, code] = [` ${plain} `, `|${unspaced(plain)}`];
  const nameLength = lengthOf(plain);

  return (ticket) => {
    const { name, text, detailsAt } = ticket;
    if (name === phrase || text.endsWith(code)) return EXACT;
    let rank = AS_WRITTEN;
    for (let n = 0; n < fits.length && rank < NO_FIT; n += 1)
      rank = Math.max(rank, fits[n](ticket));
    if (together && rank > OTHER_SPELLING) rank = Math.min(rank, together(ticket));
    if (rank > IS_DETAIL) return text.includes(phrase, detailsAt) ? IS_DETAIL : rank;
    const isAllOfName = rank <= OTHER_SPELLING && ticket.nameLength === nameLength;
    return isAllOfName ? EXACT_IN_OTHER_FORM : rank;
  };
}

/**
 * Whether a ticket matches at all.
 * @param {string} query An empty one matches every ticket, and one of punctuation alone matches none.
 * @returns {(ticket: Prepared) => boolean}
 */
export function matcherFor(query) {
  const plain = fold(query);
  if (!plain) return () => !query.trim();
  const rankOf = rankOfQuery(plain);
  return (ticket) => rankOf(ticket) < NO_FIT;
}

/**
 * The best matches, and equal ones by name. It is one pass, in which most tickets cost one or two
 * looks at their text: enough to tell that they lack a word, or cannot beat those already kept.
 * @template {Prepared} T
 * @param {readonly T[]} tickets
 * @param {string} query
 * @param {number} limit
 * @param {(ticket: T) => boolean} [isWanted]
 * @returns {T[]}
 */
export function bestMatches(tickets, query, limit, isWanted) {
  const plain = fold(query);
  if (!plain && query.trim()) return [];
  const rankOf = plain ? rankOfQuery(plain) : () => EXACT;
  const pieces = piecesOf(plain);
  const [start, phrase, code] = [` ${pieces[0]}`, ` ${plain} `, `|${unspaced(plain)}`];
  const whole = pieces[0] === plain ? phrase : start;
  const [longest, ...others] = pieces.sort((a, b) => b.length - a.length);
  const longestAt = phrase.lastIndexOf(longest);
  const [codeLength, nameLength] = [code.length, lengthOf(plain)];

  /** @type {{ticket: T, rank: number}[]} */
  let best = [];
  const keepBest = () =>
    best.sort((a, b) => a.rank - b.rank || byName(a.ticket, b.ticket)).slice(0, limit);
  // Once `limit` tickets are kept, another must beat the last of them.
  let lastRank = NO_FIT;
  let lastName = '';

  for (let n = 0; n < tickets.length; n += 1) {
    const ticket = tickets[n];
    const { text } = ticket;
    let at = text.indexOf(longest);
    if (at < 0) continue;
    const { detailsAt } = ticket;
    const needed = ticket.name <= lastName ? lastRank : lastRank - 1;
    if (needed < EXACT) continue;
    const isCode = text.length - ticket.codeAt === codeLength && text.endsWith(code);
    // A match outside the name will not do now, unless it is a whole detail or the whole code.
    const nameOnly =
      needed < IN_DETAIL &&
      plain !== '' &&
      !isCode &&
      !(needed >= IS_DETAIL && text.includes(phrase, at < detailsAt ? detailsAt : at - longestAt));
    const end = nameOnly ? detailsAt : text.length;
    if (at >= end || (nameOnly && needed < AS_WRITTEN && ticket.nameLength !== nameLength))
      continue;
    if (nameOnly && needed < IN_NAME) at = text.indexOf(needed < STARTS_NAME ? whole : start);
    for (let other = 0; other < others.length && at >= 0 && at < end; other += 1) {
      at = text.indexOf(others[other]);
    }
    if (at < 0 || at >= end || (isWanted && !isWanted(ticket))) continue;

    const rank = rankOf(ticket);
    if (rank > needed || best.push({ ticket, rank }) < 2 * limit) continue;
    best = keepBest();
    lastRank = best[limit - 1].rank;
    lastName = best[limit - 1].ticket.name;
  }
  return keepBest().map(({ ticket }) => ticket);
}

/**
 * @param {Prepared} a
 * @param {Prepared} b
 */
function byName(a, b) {
  if (a.name !== b.name) return a.name < b.name ? -1 : 1;
  return a.text < b.text ? -1 : Number(a.text > b.text);
}
