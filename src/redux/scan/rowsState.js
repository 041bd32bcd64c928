import { createSlice, original } from '@reduxjs/toolkit';

/** @import {Scan} from './row.js' */
/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */

/**
 * Rows are spread over buckets by their code. A scan then copies and searches one short bucket,
 * so it costs the same with a full queue as with none.
 * @typedef {object} ScansState
 * @property {Scan[][]} buckets
 * @property {{id: string, code: string}[]} refused The scans that the server would not take from this user.
 */

const BUCKETS = 128;

/** @param {string} text */
export function bucketOf(text) {
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (hash * 31 + text.charCodeAt(i)) % 1_000_003;
  return hash % BUCKETS;
}

/**
 * @param {ScansState} state
 * @param {{id: string, code: string}} scan
 */
export const findRow = ({ buckets }, { id, code }) =>
  buckets[bucketOf(code || id)].find((row) => row.id === id);

/**
 * Each store gets its own buckets, since selectors keep results for as long as a bucket lives.
 * @returns {ScansState}
 */
const initialState = () => ({ buckets: Array.from({ length: BUCKETS }, () => []), refused: [] });

export const scans = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    /**
     * For scan/writer.js alone. It works on the plain state, since a draft would wrap every row.
     * @param {Action<Scan[]>} action
     */
    scansWritten(draft, action) {
      const state = original(draft) ?? draft;
      const buckets = state.buckets.slice();
      for (const scan of action.payload) {
        const index = bucketOf(scan.code || scan.id);
        if (buckets[index] === state.buckets[index]) buckets[index] = buckets[index].slice();
        const rows = buckets[index];
        const found = rows.findIndex((row) => row.id === scan.id);
        if (scan.state !== 'gone') rows[found < 0 ? rows.length : found] = scan;
        else if (found >= 0) rows.splice(found, 1);
      }
      return { ...state, buckets };
    },
    /** @param {Action<ScansState['refused']>} action */
    uploadEnded: (draft, action) => ({ ...(original(draft) ?? draft), refused: action.payload }),
    accessChanged(state) {
      state.refused.length = 0;
    },
  },
});

export const { scansWritten, uploadEnded, accessChanged } = scans.actions;
