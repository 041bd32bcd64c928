import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

// Hermes has no plural rules, so the app's own polyfill must stand in here too.
delete Intl.PluralRules;
await import('intl-pluralrules');
const { createTranslator, pickLanguage } = await import('../../languages/translator.js');

const catalogues = Object.fromEntries(
  readdirSync('languages')
    .filter((file) => file.endsWith('.json'))
    .map((file) => [file.slice(0, -5), JSON.parse(readFileSync(`languages/${file}`, 'utf8'))]),
);
const PLURAL = /_(zero|one|two|few|many|other)$/;
const stemOf = (key) => key.replace(PLURAL, '');
const STEMS = [...new Set(Object.keys(catalogues.en).map(stemOf))];
const isPlural = (stem) => `${stem}_other` in catalogues.en;
const marksOf = (text) => (text.match(/\{\{.*?\}\}|<.*?>/g) ?? []).sort();

for (const [language, texts] of Object.entries(catalogues)) {
  test(`${language} has every text, in each plural form, and no other`, () => {
    const rules = new Intl.PluralRules(language);
    const forms = [...new Set(Array.from({ length: 1001 }, (_, count) => rules.select(count)))];
    const wanted = STEMS.flatMap((stem) =>
      isPlural(stem) ? forms.map((form) => `${stem}_${form}`) : stem,
    );
    assert.deepEqual(
      {
        missing: wanted.filter((key) => !texts[key]?.trim()),
        extra: Object.keys(texts).filter((key) => !wanted.includes(key)),
      },
      { missing: [], extra: [] },
    );
  });

  test(`${language} has the placeholders and the bold marks of the English`, () => {
    for (const [key, text] of Object.entries(texts)) {
      assert.deepEqual(marksOf(text), marksOf(catalogues.en[key.replace(PLURAL, '_other')]), key);
    }
  });

  test(`in ${language} no two verdicts read alike`, () => {
    const words = [
      ...['admit', 'out', 'duplicate', 'refunded', 'revoked', 'notValid', 'unknownTicket'],
      ...['wrongEvent', 'wrongDoor', 'notValidYet', 'expired', 'sessionClosed', 'notChecked'],
    ].map((name) => texts[`card.${name}`]);
    assert.deepEqual([...new Set(words)], words);
  });
}

test('every key is used, and every key that is used exists', () => {
  const source = ['src', 'server/pages', 'server/tls']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const areas = new Set(STEMS.map((stem) => stem.split('.')[0]));
  const used = [...source.matchAll(/'((\w+)\.\w+)'/g)].filter(([, , area]) => areas.has(area));
  assert.deepEqual([...new Set(used.map(([, key]) => key))].sort(), STEMS.toSorted());
});

test("the first of a phone's languages that has a catalogue is spoken, as in its region", () => {
  const localeFor = (...wanted) => pickLanguage(catalogues, wanted).locale;
  assert.equal(localeFor('es-MX', 'en-US'), 'es-MX');
  assert.equal(localeFor('de_AT'), 'de-AT');
  assert.equal(localeFor('zh_CN_#Hans'), 'zh-CN');
  assert.equal(localeFor('zh-Hans-SG'), 'zh-SG');
  assert.equal(localeFor('ca-ES', 'fr'), 'fr-ES');
  assert.equal(localeFor('sv-SE'), 'en-SE');
  assert.equal(localeFor('pt', 'en-US', 'pt-BR'), 'pt-BR');
  for (const odd of ['', '*', 'constructor', '../en']) assert.equal(localeFor(odd), 'en');
});

test("plurals and numbers follow the language's rules with no Intl.PluralRules", () => {
  assert.equal(Intl.PluralRules.polyfill, true);
  const people = (tag, count) =>
    createTranslator(catalogues, [tag]).t('common.countPeople', { count });
  assert.deepEqual(
    [0, 1, 12_000].map((count) => people('en-GB', count)),
    ['0 people', '1 person', '12,000 people'],
  );
  assert.deepEqual(
    [0, 2].map((count) => people('fr', count).replace(/\s/, ' ')),
    ['0 personne', '2 personnes'],
  );
  assert.equal(people('de', 12_000), '12.000 Personen');
  assert.match(people('zh', 1), /^1 ?人$/);
});

test("the organizer's text stays as it is inside a sentence, and a right-to-left name stays whole", () => {
  const { t } = createTranslator(catalogues, ['en']);
  for (const name of ['$t(card.admit)', '{{name}}', '$& <b>Zoë & Co</b>']) {
    assert.equal(t('find.boughtByName', { name }), `Bought by ${name}`);
  }
  assert.equal(
    t('banner.countConflictsName', { count: 3, name: 'عبد الرحمن', others: 2 }),
    '3 conflicts: \u2068عبد الرحمن\u2069 +2',
  );
});
