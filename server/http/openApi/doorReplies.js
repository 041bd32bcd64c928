/** The replies that no route serializes by a schema, some because they are streamed or compressed. */
import {
  BOOLEAN,
  INTEGER,
  LISTED_TICKET,
  listOf,
  object,
  SESSION_STATUS,
  STRING,
  STRING_OR_NULL,
  TIME,
} from '../routes/schemas.js';

const TALLY = { admitted: INTEGER, duplicate: INTEGER, rejected: INTEGER };

const SIGNED_IN = object({
  token: STRING_OR_NULL,
  user: object(
    { id: STRING, email: STRING, displayName: STRING, orgId: STRING, orgActive: BOOLEAN },
    { invited: BOOLEAN },
  ),
});

const ASSIGNMENT = object(
  {
    id: STRING,
    isLead: BOOLEAN,
    session: object(
      {
        id: STRING,
        eventId: STRING,
        doorLabel: STRING,
        opensAt: TIME,
        closesAt: TIME,
        status: SESSION_STATUS,
      },
      { admits: listOf(STRING), checkpoint: STRING },
    ),
    event: object(
      {
        id: STRING,
        orgId: STRING,
        name: STRING,
        venueLabel: STRING_OR_NULL,
        startsAt: TIME,
        endsAt: TIME,
        timezone: STRING,
      },
      { barcode: STRING },
    ),
  },
  { counts: object({ ...TALLY, conflict: INTEGER }), shown: object(TALLY) },
);

const LIST = { takenAt: TIME, cursor: STRING, tickets: listOf(LISTED_TICKET) };

/** @type {Record<string, object>} */
export const DOOR_REPLIES = {
  '/auth/login': SIGNED_IN,
  '/auth/invite': SIGNED_IN,
  '/sessions': listOf(ASSIGNMENT),
  '/sessions/:id/snapshot': object(LIST),
  '/sessions/:id/changes': object({ ...LIST, more: BOOLEAN, assignment: ASSIGNMENT }),
};
