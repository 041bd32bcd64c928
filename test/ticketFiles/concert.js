/** A school's concert, with the responses to its form. */
import assert from 'node:assert/strict';
import { resolveEvent } from '../../server/domain/events/lookUp.js';
import { changeGuest, findGuests } from '../../server/domain/tickets/guests.js';
import { importTickets } from '../../server/domain/tickets/importing.js';
import { columnAnswers, withAnswers } from '../../server/ticketFiles/answers.js';
import { db, newEvent } from './command.js';

export const now = Date.now();
const TWO_NIGHTS = {
  timezone: 'Europe/London',
  startsAt: Date.parse('2031-01-10T19:00Z'),
  endsAt: Date.parse('2031-01-11T22:00Z'),
};
export const HEADER =
  'Timestamp,Email address,Your name,Class,Which night?,Tickets required,Paid?,Access needs,Mobile';
export const [ANN, BO, CY] = [
  '02/12/2030 08:01:17,ann@example.org,Ann Lee,4C,Friday 10 January,4,Yes,N/A,07700 900001',
  '02/12/2030 08:44:03,bo@example.org,Bo Ek,2A,Saturday 11 January,3,Paid 3/12,Step-free,',
  '03/12/2030 21:15:59,cy@example.org,Cy Oh,2A,Friday 10 January,two,No,None,07700 900003',
];
export const WORDS = [
  [/"Paid 3\/12" mean/, /is valid/],
  [/"two" mean/, /^2$/],
];

/** An event of two nights, whose organizer confirms each table as it is proposed. */
export async function concert() {
  const event = { ...(await resolveEvent(db, (await newEvent()).eventId)), ...TWO_NIGHTS };
  const attempt = (lines, options) =>
    importTickets(db, event, Buffer.from(lines.join('\n')), { mayBlock: true, ...options });
  const guests = () => findGuests(db, event, '', { now });
  const guest = async (name) => (await guests()).find(({ holderName }) => holderName === name);

  /** `dialogue` has each question that must come, with the answer to it. */
  async function upload(lines, dialogue = [], { answers = [], ...options } = {}) {
    const left = [...dialogue];
    for (let round = 0; round < 10; round++) {
      const result = await attempt(lines, { ...options, answers, confirms: round === 0 });
      if (result.isImported) {
        assert.deepEqual(left, []);
        return result;
      }
      const { asksColumns, columns, questions } = result;
      const given = asksColumns
        ? columnAnswers(
            columns,
            columns.map(({ use }) => use),
          )
        : questions.flatMap(({ text, choices }) => {
            const place = left.findIndex(([question]) => question.test(text));
            assert.ok(place >= 0, text);
            const [[, answer]] = left.splice(place, 1);
            return choices.find(({ label }) => answer.test(label)).answers;
          });
      answers = withAnswers(answers, given);
    }
    assert.fail('The questions do not end.');
  }
  return {
    ...{ event, attempt, upload, guest },
    change: async (name, details) => changeGuest(db, event, (await guest(name)).code, details, now),
    rows: async (...fields) =>
      (await guests())
        .filter(({ holderName }) => holderName)
        .map((one) => [one.holderName, ...fields.map((field) => one[field])]),
  };
}
export const namesIn = ({ report }, title) =>
  report.groups.find((group) => group.title.startsWith(title))?.guests.map(({ name }) => name);
