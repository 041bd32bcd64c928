/**
 * Each event's last uploaded list, between its questions. It is held in memory and never on disk,
 * since its unread columns may say anything about a guest.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { importTickets } from '../domain/tickets/importing.js';
import { Refusal } from '../refusal.js';
import { withAnswers } from '../ticketFiles/answers.js';
import { MAX_BYTES } from '../ticketFiles/limits.js';

/** @typedef {NonNullable<Parameters<typeof importTickets>[3]>} Options */
/**
 * @typedef {object} Upload
 * @property {string} fileName
 * @property {Uint8Array} bytes
 * @property {NonNullable<Options['answers']>} answers
 * @property {boolean} isConfirmed The organizer has seen its columns.
 * @property {string} [step] New with each result, so that a form of an earlier one is known.
 * @property {{step: string, done: number, total: number} | null} [progress] Set while it is worked on.
 * @property {Awaited<ReturnType<typeof importTickets>>} [result]
 * @property {string} [failure]
 */
/** @typedef {ReturnType<typeof createUploads>} Uploads */

const KEPT_FOR = 30 * 60 * 1000;
const ALL_BYTES = 2 * MAX_BYTES;
/** Work that takes longer goes on behind a page that shows its progress. */
const PATIENCE = 2000;

/**
 * @param {import('../db/connection.js').Database} db
 * @param {import('../db/events.js').Event} event
 * @param {Upload} upload
 * @param {Pick<Options, 'dryRun' | 'output'>} options
 */
async function importUpload(db, event, upload, options) {
  const attempt = (/** @type {Options} */ more) =>
    importTickets(db, event, upload.bytes, {
      answers: upload.answers,
      confirms: !upload.isConfirmed,
      onProgress: (progress) => (upload.progress &&= progress),
      ...more,
    });
  if (!options.output) return attempt(options);
  // The archive comes from importing the list again, and a download must change nothing unseen.
  const answers = withAnswers(upload.answers, [{ about: 'missing', is: 'keep' }]);
  const { report } = await attempt({ answers, dryRun: true });
  return report?.added === 0 && report.changed === 0
    ? attempt({ ...options, answers })
    : attempt({ dryRun: true });
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {(error: unknown) => void} onError
 */
export function createUploads(db, onError) {
  /** @type {Map<string, {upload: Upload, timer: NodeJS.Timeout}>} */
  const held = new Map();

  /** @param {string} eventId */
  const find = (eventId) => held.get(eventId)?.upload;

  /** @param {string} eventId */
  function drop(eventId) {
    clearTimeout(held.get(eventId)?.timer);
    held.delete(eventId);
  }

  return {
    find,
    drop,

    /** @type {(eventId: string, file: Pick<Upload, 'fileName' | 'bytes'>) => Upload} */
    hold(eventId, file) {
      if (find(eventId)?.progress) {
        throw new Refusal('conflict', 'Another list is being worked on. Wait until it is done.');
      }
      drop(eventId);
      const others = [...held.values()].reduce((sum, { upload }) => sum + upload.bytes.length, 0);
      if (others + file.bytes.length > ALL_BYTES) {
        throw new Refusal('unavailable', 'The server is busy with other lists. Try again later.');
      }
      const upload = { ...file, answers: [], isConfirmed: false };
      held.set(eventId, { upload, timer: setTimeout(drop, KEPT_FOR, eventId).unref() });
      return upload;
    },

    /**
     * Resolves when the import is done, or has taken a moment.
     * @param {import('../db/events.js').Event} event
     * @param {Upload} upload
     * @param {Pick<Options, 'dryRun' | 'output'>} options
     */
    async run(event, upload, options) {
      held.get(event.id)?.timer.refresh();
      Object.assign(upload, {
        step: randomUUID(),
        progress: { step: 'Reading', done: 0, total: 0 },
      });
      const work = importUpload(db, event, upload, options).then(
        (result) => ({ result, failure: undefined }),
        (error) => {
          if (error instanceof Refusal) return { failure: error.message };
          onError(error);
          return { failure: 'Something went wrong on the server. Upload the list again.' };
        },
      );
      await Promise.race([
        work.then((outcome) => Object.assign(upload, outcome, { progress: null })),
        sleep(PATIENCE, null, { ref: false }),
      ]);
    },
  };
}
