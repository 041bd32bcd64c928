import { isSameLabel } from '../../../rules/verdict.js';
import { insertCheckpoint, listCheckpoints } from '../../db/sessions.js';
import { checkLabel } from '../text.js';

/** @import {Transaction} from '../../db/connection.js' */

/**
 * Entries are counted by a checkpoint's exact name, so each keeps the spelling that it first had.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {string} text
 */
export async function spellCheckpoint(tx, eventId, text) {
  if (text === '') return text;
  const name = checkLabel(text, "A checkpoint's name");
  const known = (await listCheckpoints(tx, eventId)).find((other) => isSameLabel(name, other));
  if (!known) await insertCheckpoint(tx, eventId, name);
  return known ?? name;
}
