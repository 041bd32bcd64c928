/** From an uploaded file to tickets: its columns, its questions, what will change, and the mail merge. */
import multipart from '@fastify/multipart';
import { Refusal } from '../refusal.js';
import {
  columnAnswers,
  MAKE_CODES,
  TABLE_ADVICE,
  USES,
  withAnswers,
} from '../ticketFiles/answers.js';
import { MAX_BYTES } from '../ticketFiles/limits.js';
import { pagesOf, requireOwnTickets, sendFile, show } from './pages.js';

/** @import {Visit} from './pages.js' */
/** @import {Upload, Uploads} from './uploads.js' */

/** The room that a form takes around its file. */
const FORM_BYTES = 4096;
const TOO_LARGE = `The file is larger than ${MAX_BYTES / 2 ** 20} MB. Split it, and upload each part.`;

/** @param {Visit} visit */
const back = ({ base }) => `${base}/list`;

/** @param {Visit} visit */
const archiveOf = ({ base }) => `${base}/list/mail-merge.zip`;

/** @param {Visit} visit */
async function readFile({ request, reply }) {
  const tooLarge = new Refusal('invalid', TOO_LARGE);
  if (Number(request.headers['content-length']) > MAX_BYTES + FORM_BYTES) {
    // The rest of the file is not waited for.
    reply.header('connection', 'close');
    throw tooLarge;
  }
  const file = request.isMultipart() ? await request.file() : undefined;
  const bytes = await file?.toBuffer().catch((error) => {
    throw file.file.truncated ? tooLarge : error;
  });
  if (!file?.filename || !bytes) throw new Refusal('invalid', 'Choose a file to upload.');
  return { fileName: file.filename, bytes };
}

/**
 * @param {Visit} visit
 * @param {Upload | undefined} upload
 * @returns {string} The template for where the upload stands.
 */
function stageOf({ query }, upload) {
  if (upload?.progress) return 'progress';
  if (!upload?.result || upload.failure) return 'upload';
  if (upload.result.asksColumns || query.has('columns')) return 'columns';
  return upload.result.questions.length > 0 ? 'questions' : 'report';
}

/**
 * @param {import('fastify').FastifyInstance} site
 * @param {{uploads: Uploads}} options
 */
export async function listPages(site, { uploads }) {
  await site.register(multipart, { limits: { fileSize: MAX_BYTES, files: 1, fields: 0 } });
  const { get, button } = pagesOf(site);
  const DRY_RUN = { dryRun: true };

  get('/list', async (visit) => {
    requireOwnTickets(visit);
    const upload = uploads.find(visit.event.id);
    const stage = stageOf(visit, upload);
    if (stage === 'progress') visit.reply.header('refresh', '1');
    else if (upload?.result?.output) visit.reply.header('refresh', `0; url=${archiveOf(visit)}`);
    if (upload?.failure) uploads.drop(visit.event.id);
    return show(visit, `list/${stage}`, {
      ...upload?.result,
      ...(upload?.failure && { error: `${upload.fileName}: ${upload.failure}` }),
      upload,
      uses: Object.entries(USES),
      advice: TABLE_ADVICE,
    });
  });

  button('/list', back, async (visit) => {
    requireOwnTickets(visit);
    await uploads.run(visit.event, uploads.hold(visit.event.id, await readFile(visit)), DRY_RUN);
    return { to: back(visit) };
  });

  /**
   * A step acts only on the very result that its form showed.
   * @type {(name: string, act: (visit: Visit, upload: Upload, result: NonNullable<Upload['result']>) => Promise<string | void>) => void}
   */
  const step = (name, act) =>
    button(`/list/${name}`, back, async (visit) => {
      requireOwnTickets(visit);
      const upload = uploads.find(visit.event.id);
      if (!upload?.result) {
        throw new Refusal('gone', 'The file is kept for only half an hour. Upload it again.');
      }
      if (upload.progress || upload.step !== visit.text('step')) {
        throw new Refusal('conflict', 'That page was out of date. This is where the list stands.');
      }
      return { to: (await act(visit, upload, upload.result)) ?? back(visit) };
    });

  step('columns', ({ event, text }, upload, { columns }) => {
    const uses = columns.map((_, index) => text(`use${index}`));
    if (!uses.every((use) => Object.hasOwn(USES, use))) {
      throw new Refusal('invalid', 'Say what each column is.');
    }
    const answers = columnAnswers(columns, /** @type {(keyof typeof USES)[]} */ (uses));
    Object.assign(upload, { answers: withAnswers(upload.answers, answers), isConfirmed: true });
    return uploads.run(event, upload, DRY_RUN);
  });

  step('answers', ({ event, text }, upload, { questions }) => {
    const chosen = questions.flatMap(
      ({ choices }, index) =>
        choices.find((_, place) => String(place) === text(`choice${index}`))?.answers ?? [],
    );
    upload.answers = withAnswers(upload.answers, chosen);
    return uploads.run(event, upload, DRY_RUN);
  });

  step('make-codes', ({ event }, upload) => {
    upload.answers = withAnswers(upload.answers, [MAKE_CODES]);
    return uploads.run(event, upload, DRY_RUN);
  });

  step('apply', ({ event }, upload) => uploads.run(event, upload, {}));

  step('mail-merge', async (visit, upload) => {
    await uploads.run(visit.event, upload, { output: 'zip' });
    return !upload.progress && upload.result?.output ? archiveOf(visit) : undefined;
  });

  get('/list/mail-merge.zip', async (visit) => {
    const result = uploads.find(visit.event.id)?.result;
    if (!result?.output) return visit.reply.redirect(back(visit), 303);
    const body = result.output.bytes;
    // The next download is made anew, since a guest may have another code by then.
    delete result.output;
    return sendFile(visit, { name: 'mail-merge.zip', type: 'application/zip', body });
  });

  button('/list/discard', back, async (visit) => {
    if (!uploads.find(visit.event.id)?.progress) uploads.drop(visit.event.id);
    return { to: back(visit) };
  });
}
