import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bestMatches, matcherFor, prepareForSearch } from '../../rules/search.js';

function searchTickets(tickets, query, limit = Infinity) {
  const prepared = tickets.map((ticket) => ({ ...prepareForSearch(ticket), ticket }));
  return bestMatches(prepared, query, limit).map(({ ticket }) => ticket);
}

const named = (names) => names.map((holderName, n) => ({ holderName, code: `00000-${n}` }));
const namesFor = (tickets, query, limit) =>
  searchTickets(tickets, query, limit).map(({ holderName }) => holderName);

const SPELLINGS = {
  'hyphens and apostrophes': {
    'Ana García López': ['garcia-lopez', 'García–López', 'garcialopez', 'lopez-garcia ana'],
    'Jean-Luc Picard': ['jean luc', 'jeanluc', 'luc', 'picard, jean-l'],
    'Sinéad D’Arcy': ["d'arcy", 'darcy', 'd arcy', 'arcy'],
    'Kaʻiulani Kealoha': ['kaiulani', "ka'iulani"],
  },
  'particles with or without spaces': {
    'Piet van Hoorn': ['vanhoorn', 'vanho', 'piet vanhoorn', 'vanhoorn piet', 'Hoorn, van'],
    'Els Vandenberg': ['van den berg', 'vanden berg', 'els van den berg', 'van den berg els'],
    'Maria Elena de la Escalera': ['delaescalera', 'dela escalera', 'mariaelena', 'elena'],
    'Ian McDonald': ['mc donald'],
    'Omar Al-Hassan': ['alhassan', 'al hassan'],
    'عبد الرحمن خالد': ['عبدالرحمن'],
    'عبدالله ناصر': ['عبد الله'],
  },
  'umlauts written out, left off or kept': {
    'Jürgen Müller': ['mueller', 'muller', 'MÜLLER', 'mue', 'juergen muller', 'mu\u0308ller'],
    'Kai Schroeder': ['schröder', 'schroder', 'schroeder', 'schrö'],
    'Uwe Jager': ['jäger', 'jaeger'],
    'Søren Kierkegaard': ['soeren', 'sören', 'soren', 'kierkegård', 'kierkegard'],
    'Åsa Weiß': ['aasa', 'asa weiss'],
    'Novak Đoković': ['djokovic', 'dokovic'],
    'Eva Lüders-Gaertner': ['luedersgartner', 'luders gärtner'],
  },
  'Persian, Arabic and Urdu forms of one letter': {
    'علی کریمی': ['علي كريمي', 'كريمى'],
    'زكي يوسف': ['زکی', 'یوسف'],
    'فاطمة أحمد': ['فاطمه احمد', 'فاطمہ', 'إحمد', 'فـاطـمة'],
    'مصطفى آل سعود': ['مصطفی', 'مصطفي ال'],
    'حسن\u200cزاده': ['حسنزاده', 'حسن زاده'],
    'Seat 47': ['۴۷', '٤٧'],
  },
  'family name first or last': {
    '小明 王': ['王小明', '王 小明', '小明王', '小明'],
    欧阳娜娜: ['娜娜 欧阳', '娜娜欧阳', '欧阳'],
    'Xiao Long Zhang': ['zhang xiaolong', 'zhangxiaolong', 'Zhang Xiao-long'],
    '민준 김': ['김민준', '김 민준'],
  },
  'other alphabets': {
    'Пётр Ёлкин': ['петр елкин', 'petr elkin'],
    'Νίκος Παππάς': ['nikos pappas', 'ΠΑΠΠΑΣ'],
    'Ɗanjuma Ɔsɛi': ['danjuma osei'],
  },
};

for (const [kind, queriesOf] of Object.entries(SPELLINGS)) {
  test(`a name is found however it is typed: ${kind}`, () => {
    const tickets = named(Object.values(SPELLINGS).flatMap(Object.keys));
    for (const [name, queries] of Object.entries(queriesOf)) {
      for (const query of queries) assert.equal(namesFor(tickets, query)[0], name, query);
    }
  });
}

test('letters that only meet by chance find nobody', () => {
  const tickets = named(['Nora Young', 'John Lorenzo', '王小红']);
  for (const query of ['ray', 'joe', 'zoe', '王小明', '.*', '(', 'nora lorenzo']) {
    assert.deepEqual(namesFor(tickets, query), [], query);
  }
});

test('the transcription, the buyer, the order, the notes and the type are searched', () => {
  const tickets = [
    { holderName: '王小明', otherName: 'Xiaoming Wang', order: 'AB-1207', code: 'FIRST-1' },
    { holderName: 'Sam Lee', buyerName: 'Jörg van Dijk', note: 'Table 50', code: 'SECOND-2' },
    { holderName: 'Sam Lee', ticketType: 'VIP', note: 'Vegan\nTable 5', code: 'THIRD-3' },
  ];
  const found = (query) => searchTickets(tickets, query).map(({ code }) => code);
  for (const query of ['wang xiaoming', 'ab-1207', 'AB1207', '#1207']) {
    assert.deepEqual(found(query), ['FIRST-1'], query);
  }
  for (const query of ['vandijk', 'joerg', 'sam dijk']) {
    assert.deepEqual(found(query), ['SECOND-2'], query);
  }
  assert.deepEqual(found('lee vip'), ['THIRD-3']);
  assert.deepEqual(found('table 5'), ['THIRD-3', 'SECOND-2']);
});

test('an erased guest is found only by the code', () => {
  const tickets = [{ holderName: 'Ada', buyerName: 'Ada', code: 'GONE-77', erased: true }];
  assert.deepEqual(searchTickets(tickets, 'ada'), []);
  assert.deepEqual(searchTickets(tickets, 'gone-77'), tickets);
});

test('a name comes before a buyer, and both before a code that has the same letters', () => {
  const inOrder = [
    { holderName: 'Zoe Ray' },
    { holderName: 'Raymond Abel' },
    { holderName: 'Bo Child', buyerName: 'Zoe Ray' },
    { holderName: 'Al Murray' },
    { holderName: 'Ab Stranger', code: 'K7Q2RAY' },
    { holderName: 'Aa Stranger', code: 'K7RAYQ2' },
  ];
  assert.deepEqual(searchTickets(inOrder.toReversed(), 'ray'), inOrder);
});

test('an exact name or code is first, however many others have its letters', () => {
  const crowd = Array.from({ length: 200 }, (_, n) => `Alina Li Na${n ? `b${n}` : ''}`);
  const tickets = named([...crowd, 'Li Na', 'Na Li', 'Aaron Fox', 'Aron Fox', '王明明', '王明']);
  assert.deepEqual(namesFor(tickets, 'li na', 3), ['Li Na', 'Na Li', 'Alina Li Na']);
  assert.deepEqual(namesFor(tickets, 'na li', 2), ['Na Li', 'Li Na']);
  assert.deepEqual(namesFor(tickets, 'aron'), ['Aron Fox', 'Aaron Fox']);
  assert.deepEqual(namesFor(tickets, '明王'), ['王明', '王明明']);
  assert.equal(searchTickets(tickets, '00000-20')[0].code, '00000-20');
});

test('any name finds itself', () => {
  const name = fc.fullUnicodeString({ maxLength: 12 }).map((text) => `a${text}`);
  fc.assert(
    fc.property(name, (one) => assert.deepEqual(namesFor(named([one]), one), [one])),
    { seed: 18 },
  );
});

test('the pass skips no match, and a limit only cuts the full order short', () => {
  const text = (maxLength) => fc.stringOf(fc.constantFrom(...'aeünb  '), { maxLength });
  const ticket = fc.record({ holderName: text(7), buyerName: text(5), code: text(4) });
  const list = fc.array(ticket, { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(list, text(5), (tickets, query) => {
      const all = searchTickets(tickets, query);
      const matches = matcherFor(query);
      assert.equal(all.length, tickets.map(prepareForSearch).filter(matches).length);
      assert.deepEqual(searchTickets(tickets, query, 2), all.slice(0, 2));
    }),
    { seed: 18, numRuns: 1000 },
  );
});
