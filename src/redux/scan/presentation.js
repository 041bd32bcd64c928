import { object, string } from 'yup';
import { namesOtherEvent, pickCode, readingsOf } from '../../../rules/ticketCode.js';
import { mentionsInvitation } from '../connection/invitation.js';
import { selectUser } from '../connection/user.js';
import { selectAssignment } from '../door/selectors.js';

/** @import {Store} from '../store.js' */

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
 * @property {string} [order] The ticket's order, if the list tells it.
 * @property {boolean} [isInvitation] A volunteer's slip, whose secret must reach no row.
 * @property {boolean} [mayBeLayout] A reader typed it, and the device has not told which keys it pressed.
 * @property {number} [people] How many of a party, once the volunteer has said.
 */

/**
 * @param {import('../store.js').State} state
 * @param {Presentation} presentation
 */
export const isAtDoor = (state, { assignment, userId }) =>
  selectAssignment(state)?.session.id === assignment.session.id && selectUser(state)?.id === userId;

/**
 * The only listed code that typed text stands for if case is ignored. It takes a pass over the list,
 * so it is tried last.
 * @param {string} text
 * @param {string | undefined} template
 * @param {Iterable<string>} codes
 */
function inOtherCase(text, template, codes) {
  const readings = readingsOf(text, template).possible;
  const wanted = readings.map(({ code }) => code.toLowerCase());
  const lengths = wanted.map(({ length }) => length);
  const fitting = [];
  for (const code of codes) {
    const place = lengths.includes(code.length) ? wanted.indexOf(code.toLowerCase()) : -1;
    if (place >= 0) fitting.push({ ...readings[place], code, isListed: true });
  }
  return fitting.length === 1 ? fitting[0] : null;
}

/**
 * @param {Store} store
 * @param {string} read
 * @param {Presentation['source']} source
 * @returns {Presentation | null} Null with no door to scan at.
 */
export function presentationOf({ getState, ticketList }, read, source) {
  const assignment = selectAssignment(getState());
  const user = selectUser(getState());
  if (!assignment || !user) return null;
  const { event, session } = assignment;
  const text = read.trim();
  const shown = { text, source, assignment, userId: user.id };
  if (mentionsInvitation(text)) {
    return { ...shown, parsed: null, isListed: false, isInvitation: true, key: text };
  }
  const list = ticketList.of(event.id)?.contents;
  let picked = pickCode(text, event.barcode, (code) => list?.tickets.has(code));
  if (list && source === 'typed' && !picked?.isListed) {
    picked = inOtherCase(text, event.barcode, list.tickets.keys()) ?? picked;
  }
  const parsed = picked && { code: picked.code, eventId: picked.eventId };
  const ours = picked && !namesOtherEvent(picked, event.id) ? picked : null;
  const key = `${session.id}|${ours?.code ?? text}`;
  const isListed = !!ours && (ours.isListed || !list?.takenAt);
  const order = ours ? ticketList.get(event.id, ours.code)?.order : undefined;
  return { ...shown, parsed, isListed, key, order };
}

/**
 * Whether typed text is for certain a whole barcode: a ticket on this phone's list, or an invitation.
 * @param {Store} store
 * @param {string} text
 * @returns {boolean}
 */
export function isRecognised(store, text) {
  const { ticketList } = store;
  const presentation = presentationOf(store, text, 'typed');
  if (!presentation?.isListed) return !!presentation?.isInvitation;
  return !!ticketList.get(presentation.assignment.event.id, presentation.parsed?.code ?? '');
}

/**
 * The rule for the code field, by the door's list and barcode template. An empty field is no error.
 * @param {Store} store
 * @returns {import('yup').AnyObjectSchema}
 */
export const codeSchema = (store) =>
  object({
    code: string().test((text = '') => {
      const presentation = text.trim() ? presentationOf(store, text, 'typed') : null;
      return !presentation || !!presentation.parsed || !!presentation.isInvitation;
    }),
  });
