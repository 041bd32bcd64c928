/**
 * Judges every offline card against the server's database, as it stood at some moment since the
 * phone last reached it. It shares no code with the app's verdict.
 */
import { REQUEST_TIMEOUT } from '../../rules/limits.js';
import { selectListOf } from '../../src/redux/list/selectors.js';
import { selectAllScans } from '../../src/redux/scan/selectors.js';

const GREENS = ['admitted', 'provisional'];

/** How many people a list of passages lets in beyond a party's size. */
export function overflowOf(passages, partySize) {
  const steps = passages
    .map(({ at, direction, people = 1 }) => [at, direction === 'out' ? -people : people])
    .sort(([at, change], [otherAt, otherChange]) => at - otherAt || otherChange - change);
  let [room, overflow] = [partySize, 0];
  for (const [, change] of steps) {
    overflow += Math.max(change - room, 0);
    room = Math.max(Math.min(room - change, partySize), 0);
  }
  return overflow;
}

/** The card that a ticket deserves at a door, as its reason or else its result. */
function deserved(ticket, { admits, exit, reentry }, wayIn, passages) {
  if (!ticket) return 'unknown';
  if (exit) return 'provisional';
  if (ticket.status !== 'valid') return ticket.status;
  if (ticket.validFrom !== null && wayIn.at < ticket.validFrom) return 'not_yet_valid';
  if (ticket.validUntil !== null && wayIn.at > ticket.validUntil) return 'expired';
  if (admits.length > 0 && !admits.includes(ticket.ticketType)) return 'wrong_door';
  const before = reentry ? [] : passages;
  const size = ticket.partySize;
  const fits = overflowOf([...before, wayIn], size) === overflowOf(before, size);
  return fits ? 'provisional' : 'duplicate';
}

export async function createOracle(venue, dayTurnsAt) {
  /** Every state that the database has been in, restored ones too, oldest first. */
  const moments = [];
  const faults = [];
  const kinds = new Set();
  /** For each run of the app, the moment that it must know of, whatever it claims. */
  const floors = new WeakMap();

  async function readServer() {
    const { db, eventId } = venue;
    const { stamp } = await db.get('SELECT stamp FROM events WHERE id = ?', eventId);
    if (stamp !== moments.at(-1)?.stamp) {
      const [tickets, access] = await Promise.all([
        venue.tickets(),
        db.all(
          `SELECT a.user_id, a.session_id, a.revoked_at, s.* FROM sessions s
           JOIN assignments a ON a.session_id = s.id WHERE s.event_id = ?`,
          eventId,
        ),
      ]);
      moments.push({ stamp, at: venue.time.now(), tickets, access });
    }
    return moments.length - 1;
  }

  const { inject } = venue;
  venue.inject = async (request) => {
    const reply = await inject(request);
    if (request.url === '/scans/receipts')
      kinds.add(request.headers.Authorization ? 'handed back' : 'handed back with no sign-in');
    if (request.url.startsWith('/scans')) await venue.time.hold(readServer());
    return reply;
  };
  await readServer();

  const isSameDay = (one, other) => one < dayTurnsAt === other < dayTurnsAt;
  const ticketAt = ({ tickets }, code) => tickets.find((ticket) => ticket.code === code);
  const logAt = (moment, { code, checkpoint = '' }) =>
    ticketAt(moment, code)?.log.filter((entry) => entry.checkpoint === checkpoint) ?? [];

  /** The cards that would be right for a scan, given the phone's own rows and its list's time. */
  function rightCards(phone, state, scan) {
    const earlier = selectAllScans(state).filter(
      (row) => row.id !== scan.id && row.code === scan.code && row.checkpoint === scan.checkpoint,
    );
    const greens = earlier.filter(
      (row) => GREENS.includes(row.outcome) && row.verdictReason !== 'access_revoked',
    );
    const ownIds = [scan, ...earlier].map(({ id }) => id);
    const at = Date.parse(scan.scannedAt);
    /** Who has passed on this ticket today. The phone knows best what its own door showed. */
    function passagesAt(moment) {
      const log = logAt(moment, scan);
      const own = greens
        .filter((row) => !row.undoneAt)
        .map(
          (row) => log.find(({ id }) => id === row.id) ?? { ...row, at: Date.parse(row.scannedAt) },
        );
      return [...own, ...log.filter(({ id }) => !ownIds.includes(id))].filter(
        (one) => !one.undoneAt && isSameDay(one.at, at),
      );
    }
    // A restore can lose the sale of a ticket that this phone has let in.
    const lostSale = greens.some((row) => !row.undoneAt && row.direction !== 'out' && row.ticketId)
      ? { status: 'valid', validFrom: null, validUntil: null, ticketType: 'VIP', partySize: 1 }
      : undefined;

    const claimed = Date.parse(selectListOf(state, venue.eventId)?.takenAt);
    const { reached = 0, sessionId } = floors.get(phone.run) ?? {};
    const since = Math.max(
      reached,
      moments.findLastIndex(({ at }) => at < claimed),
    );
    const right = new Set();
    // The feed follows the hours of the phone's own door. Others' come with the next sync.
    const doors = moments
      .slice(sessionId === scan.sessionId ? reached : 0)
      .map(({ access }) =>
        access.find((row) => row.userId === scan.userId && row.sessionId === scan.sessionId),
      );
    const open = doors.filter((door) => door?.revokedAt === null && at < door.closesAt);
    // The door can close while the guest waits for the server.
    const closes = doors.some((door) => door?.closesAt <= at + REQUEST_TIMEOUT + 100);
    if (open.length < doors.length || closes) right.add('session_closed');
    for (const admits of new Set(open.map((door) => door.admits))) {
      for (const moment of moments.slice(since)) {
        const ticket = ticketAt(moment, scan.code) ?? lostSale;
        const door = { ...open[0], admits: JSON.parse(admits) };
        right.add(deserved(ticket, door, { at, people: scan.people }, passagesAt(moment)));
      }
    }
    return right;
  }

  function checkCard(phone, { scan, result, reason }, stateAtRead) {
    const isVerdict = scan?.outcome === result && scan.code && !scan.rawCode.includes('another');
    if (!isVerdict || scan.mode !== 'offline' || reason === 'signed_out') return;
    const shown = result === 'session_closed' ? result : (reason ?? result);
    if (reason === 'door_changed') return;
    const states = [stateAtRead, phone.state];
    const right = new Set(states.flatMap((state) => [...rightCards(phone, state, scan)]));
    kinds.add(`offline ${shown}`);
    if (scan.people > 1) kinds.add(`offline ${shown} party`);
    if (!right.has(shown))
      faults.push(`${scan.code} was ${reason ?? result} offline, not ${[...right]}`);
  }

  return {
    moments,
    faults,
    kinds,
    isSameDay,
    readServer,
    checkCard,
    tickets: () => moments.at(-1).tickets,
    /** The entries that were undone at some moment, even if a restore has since lost that. */
    everUndone: () =>
      new Set(
        moments.flatMap(({ tickets }) =>
          tickets.flatMap(({ log }) =>
            log.flatMap(({ id, undoneAt }) => (undoneAt === null ? [] : id)),
          ),
        ),
      ),
    mustKnow: (phone, reached) =>
      floors.set(phone.run, { reached, sessionId: phone.state.sessions.active.session.id }),
  };
}
