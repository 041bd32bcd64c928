/** The names of calls and schemas, which become a generated client's methods and types. */
import * as organizer from '../routes/organizer/schemas.js';
import { BATCH_ITEM } from '../routes/scanSchemas.js';
import { INTEGER, LISTED_TICKET, listOf, object, STRING } from '../routes/schemas.js';
import { DOOR_ASSIGNMENT, SIGNED_IN } from './doorReplies.js';

/** @type {Record<string, string>} */
export const DOOR_OPERATIONS = {
  '/health': 'getHealth',
  '/auth/login': 'signIn',
  '/auth/logout': 'signOut',
  '/auth/invite': 'acceptInvitation',
  '/auth/invite/look': 'lookAtInvitation',
  '/erasures': 'findErasures',
  '/me': 'deleteOwnAccount',
  '/sessions': 'listOwnSessions',
  '/sessions/:id/snapshot': 'getSnapshot',
  '/sessions/:id/changes': 'getChanges',
  '/sessions/:id/conflicts': 'listConflicts',
  '/scans/validate': 'validateScan',
  '/scans/batch': 'uploadScans',
  '/scans/:id/undo': 'undoScan',
  '/scans/:id/settle': 'settleConflict',
};

export const REFUSAL = object(
  { message: STRING },
  {
    code: STRING,
    eventIds: listOf(STRING),
    problems: listOf(object({ index: INTEGER, message: STRING })),
  },
);

const SCHEMAS = {
  Refusal: REFUSAL,
  SignedIn: SIGNED_IN,
  DoorAssignment: DOOR_ASSIGNMENT,
  ListedTicket: LISTED_TICKET,
  UploadedScan: BATCH_ITEM,
  Event: organizer.EVENT,
  Session: organizer.SESSION,
  Assignment: organizer.ASSIGNMENT,
  Ticket: organizer.TICKET,
  Entry: organizer.ENTRY,
  PushedTicket: organizer.PUSHED_TICKET,
  PushedEntry: organizer.PUSHED_ENTRY,
  Scan: organizer.SCAN,
};
/** @type {Map<unknown, string>} */
const NAMES = new Map(Object.entries(SCHEMAS).map(([name, schema]) => [schema, name]));

/**
 * Copies a schema, with a `title` on each part that has a name.
 * @param {unknown} schema
 * @param {string} [otherwise] For the whole, if it has no name of its own.
 * @returns {object}
 */
export function withNames(schema, otherwise) {
  const copy = JSON.stringify(schema, (key, value) => {
    if (key === 'required' && value.length === 0) return undefined;
    return NAMES.has(value) ? { title: NAMES.get(value), ...value } : value;
  });
  return { title: otherwise?.replace(/^./, (first) => first.toUpperCase()), ...JSON.parse(copy) };
}

/**
 * Moves each schema that has a `title` to the components, and leaves a reference to it.
 * @param {{paths: object, components: object}} document
 */
export function gatherNamed(document) {
  /** @type {Record<string, object>} */
  const schemas = {};
  const paths = JSON.parse(JSON.stringify(document.paths), (_key, value) => {
    if (typeof value?.title !== 'string') return value;
    schemas[value.title] = { ...value, description: undefined };
    return { $ref: `#/components/schemas/${value.title}` };
  });
  return /** @type {any} */ ({
    ...document,
    paths,
    components: { ...document.components, schemas },
  });
}
