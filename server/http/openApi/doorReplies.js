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
const LEFT = { left: INTEGER };

export const SIGNED_IN = object({
  token: STRING_OR_NULL,
  user: object(
    { id: STRING, email: STRING, displayName: STRING, orgId: STRING, orgActive: BOOLEAN },
    { invited: BOOLEAN },
  ),
});

export const DOOR_ASSIGNMENT = object(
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
      { admits: listOf(STRING), checkpoint: STRING, exit: BOOLEAN, reentry: BOOLEAN },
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
      { barcode: STRING, daily: BOOLEAN },
    ),
  },
  {
    counts: object({ ...TALLY, conflict: INTEGER }, LEFT),
    shown: object(TALLY, LEFT),
    turnedAway: INTEGER,
  },
);

const LIST = { takenAt: TIME, cursor: STRING, tickets: listOf(LISTED_TICKET) };

/** @type {Record<string, object>} */
export const DOOR_REPLIES = {
  '/auth/login': SIGNED_IN,
  '/auth/invite': SIGNED_IN,
  '/sessions': listOf(DOOR_ASSIGNMENT),
  '/sessions/:id/snapshot': object(LIST),
  '/sessions/:id/changes': object({ ...LIST, more: BOOLEAN, assignment: DOOR_ASSIGNMENT }),
};
