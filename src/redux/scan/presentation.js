import { namesOtherEvent, readCodes } from '../../../rules/ticketCode.js';
import { selectUser } from '../connection/user.js';
import { selectAssignment } from '../door/selectors.js';

/**
 * A code as it was shown to one user at one door.
 * @typedef {object} Presentation
 * @property {string} text
 * @property {import('../../../rules/api.js').ScanSource} source
 * @property {import('../../../rules/api.js').Assignment} assignment
 * @property {string} userId
 * @property {import('../../../rules/ticketCode.js').ParsedCode | null} parsed
 * @property {boolean} isListed With no list to tell, any ticket code of this event counts.
 * @property {string} key The same for every form of one ticket's code at one door.
 */

/**
 * @param {string} read
 * @param {Presentation['source']} source
 * @returns {import('../store.js').Thunk<Presentation | null>} Null with no door to scan at.
 */
export const presentationOf =
  (read, source) =>
  (_, getState, { ticketList }) => {
    const assignment = selectAssignment(getState());
    const user = selectUser(getState());
    if (!assignment || !user) return null;
    const { event, session } = assignment;
    const text = read.trim();
    const codes = readCodes(text, event.barcode);
    const ours = codes.filter((parsed) => !namesOtherEvent(parsed, event.id));
    const listed = ours.find(({ code }) => ticketList.get(event.id, code));
    const parsed = listed ?? codes[codes.length - 1] ?? null;
    const key = `${session.id}|${ours.length > 0 ? parsed.code : text}`;
    const isListed = ticketList.takenAt(event.id) ? !!listed : ours.length > 0;
    return { text, source, assignment, userId: user.id, parsed, isListed, key };
  };

/**
 * Starts or slides a code's repeat window.
 * @param {Presentation} presentation
 * @returns {import('../store.js').Thunk}
 */
export const markInView =
  ({ key }) =>
  (_dispatch, _getState, { clock, runtime: { scanner } }) => {
    scanner.lastInView.delete(key);
    scanner.lastInView.set(key, clock.monotonic());
  };
