/** What the table of columns proposes, and what confirming it does. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANY, asColumn, columnAnswers, MAKE_CODES } from '../../server/ticketFiles/answers.js';
import { ANN, BO, concert, CY, HEADER, WORDS } from './concert.js';

test("a form's table proposes a use for each question, and needs none for its time, addresses and phones", async () => {
  const { attempt, rows } = await concert();
  const { asksColumns, columns, text } = await attempt([HEADER, ANN, BO, CY], {
    answers: [MAKE_CODES],
  });
  assert.ok(asksColumns);
  assert.deepEqual(
    columns.filter(({ isOpen }) => isOpen).map(({ header, use }) => `${header}=${use}`),
    [
      'Your name=holderName',
      'Class=slipGroup',
      'Which night?=date',
      'Tickets required=partySize',
      'Access needs=note',
    ],
  );
  assert.match(text, /"date=Which night\?".*"partySize=Tickets required".*--ignore "\*"/s);
  assert.deepEqual(await rows(), []);
});

test('a list whose columns are all known is still confirmed once, where someone can', async () => {
  const { attempt } = await concert();
  const [list, answers] = [['Name,Party size', 'Ann Lee,2'], [MAKE_CODES]];
  assert.equal((await attempt(list, { answers, confirms: true })).asksColumns, true);
  assert.equal((await attempt(list, { answers })).isImported, true);
  assert.equal((await attempt(list, { confirms: true })).isImported, true);
});

test('a column that looks like codes is asked about before any table can make new ones', async () => {
  const { upload, attempt, rows } = await concert();
  const list = ['Réf,Nom', 'A-10021,Ann Lee'];
  const { asksColumns, questions } = await attempt(list, { confirms: true });
  assert.deepEqual([asksColumns, questions.length], [false, 1]);
  await upload(list, [[/barcodes/, /"Réf"/]]);
  assert.deepEqual(await rows('code'), [['Ann Lee', 'A-10021']]);
});

test("the size of an order is not proposed as each of its tickets' seats", async () => {
  const { attempt } = await concert();
  const proposed = async (...rows) =>
    (await attempt(['Code,Name,Quantity,Produkt', ...rows])).columns.slice(2).map(({ use }) => use);
  const rows = ['ABC121,Ann,2,Normal', 'ABC122,Bo,1,Kind'];
  assert.deepEqual(await proposed(...rows), ['partySize', 'ticketType']);
  assert.deepEqual(await proposed(...rows, 'ABC123,Cy,2,Kind'), ['nothing', 'ticketType']);
});

test('seats in words are proposed as seats, and a surname may come first', async () => {
  const { upload, rows } = await concert();
  const list = ['Apellidos,Nombre,How many seats?', 'Gil,Ana,two', 'Paz,Luis,3 people'];
  await upload(list, [WORDS[1]]);
  assert.deepEqual(await rows('partySize'), [
    ['Gil Ana', 2],
    ['Paz Luis', 3],
  ]);
});

test('a night with no weekday, and a guest who is brought, are proposed by their questions', async () => {
  const { upload, rows } = await concert();
  const list = ['Name,Night,Are you bringing anyone?', 'Ann Lee,10 Jan,My son', 'Bo Ek,11 Jan,No'];
  await upload(list, [[/"My son" mean/, /^1$/]]);
  assert.deepEqual(await rows('day', 'partySize'), [
    ['Ann Lee', '2031-01-10', 2],
    ['Bo Ek', '2031-01-11', 1],
  ]);
});

test('a column that the table turns to another use is no longer read as before', async () => {
  const { attempt, rows } = await concert();
  const list = ['First name,Sippe,Paid', 'Ann,Lee,No'];
  const { columns } = await attempt(list);
  await attempt(list, { answers: columnAnswers(columns, ['holderName', 'holderName', 'note']) });
  assert.deepEqual(await rows('status', 'note'), [['Ann Lee', 'valid', 'Paid: No']]);
});

test('leaving all other columns unread does not cover one that is filled later', async () => {
  const { attempt } = await concert();
  const answers = [MAKE_CODES, asColumn('nothing', ANY)];
  assert.equal(
    (await attempt(['Name,House,Bringing', 'Ann Lee,Red,'], { answers })).isImported,
    true,
  );
  const { columns } = await attempt(['Name,House,Bringing', 'Ann Lee,Red,3']);
  assert.deepEqual(
    columns.map(({ isOpen }) => isOpen),
    [false, false, true],
  );
});

test('names under an unknown header, or beside an empty "Name", are asked for', async () => {
  for (const list of [
    ['Code,Who', 'ABC121,Ann Lee'],
    ['Name,Name2', ',Ann Lee'],
  ]) {
    const { attempt, upload, rows } = await concert();
    assert.match((await attempt(list)).text, /holderName=/);
    await upload(list);
    assert.deepEqual(await rows(), [['Ann Lee']]);
  }
});
