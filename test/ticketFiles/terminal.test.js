import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { stripVTControlCharacters } from 'node:util';
import { databaseUrl } from '../support/engines.js';
import { dataDir, newEvent } from './command.js';
import { save } from './files.js';

const ON_LINUX = { skip: process.platform !== 'linux' && "needs util-linux's script" };
const CHECKIN = `"${process.execPath}" server/cli/main.js`;
const env = { ...process.env, CHECKIN_DATA: dataDir, CHECKIN_DATABASE_URL: databaseUrl(dataDir) };
const [DOWN, ENTER, CTRL_C] = ['\u001b[B', '\r', '\u0003'];

/** Runs an import on a pseudo-terminal, and gives each expected question its answer. */
async function converse({ eventId }, file, dialogue) {
  const command = `stty cols 200 rows 50; ${CHECKIN} import ${eventId} ${file}`;
  const child = spawn('script', ['-qec', command, '/dev/null'], { env });
  const closed = once(child, 'close');
  let screen = '';
  child.stdout.setEncoding('utf8').on('data', (text) => (screen += text));
  const since = (start) => stripVTControlCharacters(screen.slice(start));
  const ended = closed.then(() => 'ended');
  async function waitFor(start, pattern) {
    while (!pattern.test(since(start))) {
      assert.notEqual(await Promise.race([once(child.stdout, 'data'), ended]), 'ended', since(0));
    }
  }

  try {
    let start = 0;
    for (const [question, answer] of dialogue) {
      await waitFor(start, /\? (Answer:.*Stop, and import nothing|[^\n]* gives:.*Nothing)/s);
      const shown = since(start);
      assert.match(shown, question);
      const choices = shown
        .slice(Math.max(shown.lastIndexOf('? Answer:'), shown.lastIndexOf('gives:\r')))
        .split('\n')
        .slice(1);
      const place = choices.findIndex((line) => line.includes(answer));
      assert.ok(place >= 0 || answer === CTRL_C, shown);
      start = screen.length;
      child.stdin.write(answer === CTRL_C ? answer : DOWN.repeat(place) + ENTER);
      if (answer === CTRL_C) break;
      await waitFor(start, /✔ /);
      start = screen.lastIndexOf('✔');
    }
    const [status] = await closed;
    return { status, output: since(start) };
  } finally {
    child.kill();
  }
}

const FAMILIES = [
  'Prénom;Nom de famille;Courriel;Régime;Personnes;Payé;Teacher',
  ...Array.from({ length: 30 }, (_, n) => {
    const letters = String.fromCharCode(97 + (n % 26), 97 + Math.floor(n / 26));
    const paid = ['Oui', 'Non', ''][Math.min(n, 3) % 3];
    return `Zoé${letters};Lefèvre${letters};${n}@example.org;${n ? '' : 'Végane'};${n + 1};${paid};Ms ${letters}`;
  }),
].join('\n');
const guestsOf = async (event) =>
  (await event.tickets())
    .sort((a, b) => a.partySize - b.partySize)
    .map(({ holderName, partySize, status, note }) => [holderName, partySize, status, note]);

test(
  'a terminal shows one table, asks about each word, and prints the same import as options',
  ON_LINUX,
  async () => {
    const [event, other] = [await newEvent(), await newEvent()];
    const file = save(FAMILIES);
    const { status, output } = await converse(event, file, [
      [
        /"Prénom" +Name.*"Zoéaa".*"Nom de famille" +Name.*"Personnes" +Seats.*"Payé" +Paid/s,
        '"Régime"',
      ],
      [/"Régime" gives/, 'A note'],
      [/"Régime" +A note/, '"Teacher"'],
      [/"Teacher" gives/, 'A note'],
      [/"Teacher" +A note/, 'All of these are right'],
      [/"Oui" mean under "Payé".*row 2/s, 'It is unpaid'],
      [/"Non" mean/, 'Go back'],
      [/"Oui" mean/, 'is valid'],
      [/"Non" mean/, 'unpaid'],
      [/an empty cell mean/, 'cancelled'],
    ]);
    assert.equal(status, 0, output);
    const guests = await guestsOf(event);
    assert.deepEqual(guests.slice(0, 3), [
      ['Zoéaa Lefèvreaa', 1, 'valid', 'Régime: Végane\nTeacher: Ms aa'],
      ['Zoéba Lefèvreba', 2, 'unpaid', 'Teacher: Ms ba'],
      ['Zoéca Lefèvreca', 3, 'void', 'Teacher: Ms ca'],
    ]);

    const [, command] = /^ {2}checkin (.*?)\r?$/m.exec(output);
    execSync(`${CHECKIN} ${command.replace(event.eventId, other.eventId)}`, { env });
    assert.deepEqual(await guestsOf(other), guests);
    assert.match((await converse(event, file, [])).output, /Added 0, changed 0, unchanged 30/);
  },
);

test('stopping at a question imports nothing, and keeps the answers so far', ON_LINUX, async () => {
  const event = await newEvent();
  for (const way of [CTRL_C, 'Stop, and']) {
    const { status, output } = await converse(event, save(FAMILIES), [
      [/each column/, 'All of these'],
      [/"Végane" mean/, way],
    ]);
    assert.equal(status, 1);
    assert.match(output, /Nothing was imported\. The answers so far: --make-codes/);
  }
  assert.deepEqual(await event.tickets(), []);
});

test('a file with a fault is refused before any question', ON_LINUX, async () => {
  const { status, output } = await converse(await newEvent(), save('Code,Bezahlt\n1.2E+17,Ja'), []);
  assert.equal(status, 1);
  assert.match(output, /spreadsheet has turned.*"Bezahlt" holds/s);
});

test('with no terminal, the one refusal has the options for every question', async () => {
  const event = await newEvent();
  const { message } = await event
    .import(`${FAMILIES}\n\nMis à jour le 3 mai`)
    .catch((error) => error);
  const options = [
    ['--column', 'partySize=Personnes'],
    ['--column', 'note=Régime'],
    ['--row', '33=skip'],
    ...['Oui', 'Non', ''].map((word) => ['--value', `Payé:${word}=MEANING`]),
  ];
  for (const [name, value] of options) assert.ok(message.includes(`${name} "${value}"`), value);
  assert.match(message, /--make-codes.*"holderName=Header".*"Prénom".*"Nom de famille"/s);
  const answers = options
    .flat()
    .map((text) => text.replace('MEANING', text.includes('Oui') ? 'valid' : 'void'));
  const names = [
    '--make-codes',
    '--column',
    'holderName=Prénom',
    '--column',
    'holderName=Nom de famille',
    '--ignore',
    '*',
  ];
  assert.match(
    await event.import(`${FAMILIES}\n\nMis à jour le 3 mai`, ...names, ...answers),
    /28 valid, 2 void/,
  );
});
