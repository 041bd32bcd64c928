/**
 * Judges every offline card against the server's database, as it stood at some moment since the
 * phone last reached it. It shares no code with the app's verdict.
 */
import { REQUEST_TIMEOUT } from '../../rules/limits.js';
import { selectListOf } from '../../src/redux/list/selectors.js';
import { selectAllScans } from '../../src/redux/scan/selectors.js';

const GREENS = ['admitted', 'provisional'];

/** The card that a ticket deserves at a door, as its reason or else its result. */
function deserved(ticket, { admits, at, isUsed }) {
  // A restore can lose the sale of a ticket that this phone has let in.
  if (!ticket) return isUsed ? 'duplicate' : 'unknown';
  if (ticket.status !== 'valid') return ticket.status;
  if (ticket.validFrom !== null && at < ticket.validFrom) return 'not_yet_valid';
  if (ticket.validUntil !== null && at > ticket.validUntil) return 'expired';
  if (admits.length > 0 && !admits.includes(ticket.ticketType)) return 'wrong_door';
  return isUsed ? 'duplicate' : 'provisional';
}

export async function createOracle(venue) {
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
          `SELECT a.user_id, a.session_id, a.revoked_at, s.closes_at, s.admits FROM sessions s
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
    if (reply.body.includes('"refused":true')) kinds.add('waited for an assignment');
    if (request.url.startsWith('/scans')) await venue.time.hold(readServer());
    return reply;
  };
  await readServer();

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
    /** Whether anyone is in on this ticket. The phone knows best what its own door showed. */
    function isUsedAt(moment) {
      const log = logAt(moment, scan);
      const isUndone = (row) =>
        row.undoneAt || log.some((one) => one.id === row.id && one.undoneAt);
      return (
        greens.some((row) => !isUndone(row)) ||
        log.some(({ id, undoneAt }) => undoneAt === null && !ownIds.includes(id))
      );
    }

    const claimed = Date.parse(selectListOf(state, venue.eventId)?.takenAt);
    const { reached = 0, sessionId } = floors.get(phone.run) ?? {};
    const since = Math.max(
      reached,
      moments.findLastIndex(({ at }) => at < claimed),
    );
    const at = Date.parse(scan.scannedAt);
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
        const isUsed = isUsedAt(moment);
        right.add(
          deserved(ticketAt(moment, scan.code), { admits: JSON.parse(admits), at, isUsed }),
        );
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
    if (!right.has(shown))
      faults.push(`${scan.code} was ${reason ?? result} offline, not ${[...right]}`);
  }

  return {
    moments,
    faults,
    kinds,
    readServer,
    checkCard,
    tickets: () => moments.at(-1).tickets,
    mustKnow: (phone, reached) =>
      floors.set(phone.run, { reached, sessionId: phone.state.sessions.active.session.id }),
  };
}
