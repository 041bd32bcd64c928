import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { renderSVG } from 'uqr';
import { runCheckin } from '../support/command.js';
import { startServer } from '../support/server.js';

const server = await startServer({ run: runCheckin });
after(server.stop);
const [de, zh] = ['de', 'zh'].map((language) =>
  JSON.parse(readFileSync(`languages/${language}.json`, 'utf8')),
);

const event = await server.addEvent({
  name: 'Tea & <Cake>',
  timezone: 'UTC',
  now: Date.parse('2099-05-09T12:00Z'),
  tickets: [{ code: 'FAMILY-1', holderName: 'عبد الرحمن', partySize: 4 }],
});
const invite = ['invite', event.mainDoor, '--url', server.url, '--sheet'];

async function printed(command, language) {
  const file = join(server.dataDir, `${command[0]}-${language}.html`);
  await server.checkin(...command, file, '--language', language);
  return readFileSync(file, 'utf8');
}

test("slips and their dates are in the language asked for, and the organizer's text stays text", async () => {
  const page = await printed(invite, 'de');
  assert.match(page, /<html lang="de">.*9\. Mai 2099/s);
  assert.ok(page.includes(de['slip.typeYourName']) && page.includes('<bdi>Main door</bdi>'));
  assert.doesNotMatch(page, /<Cake>|Type your name/);
  const [, link] = /<code>(http\S+?)<\/code>/.exec(page);
  assert.ok(
    page.includes(renderSVG(`${link}&lang=de`, { ecc: 'M', border: 4 })),
    'the app opens in it too',
  );
});

test('so are tickets', async () => {
  const page = await printed(['ticket', 'sheet', event.eventId], 'zh-CN');
  assert.match(page, /<html lang="zh-CN">.*2099年5月9日.*<bdi>عبد الرحمن<\/bdi>/s);
  assert.ok(page.includes(zh['ticketSheet.admitsCount_other'].replace('{{count}}', '4')));
  assert.doesNotMatch(page, /<Cake>/);
});

test('a language that has no catalogue is refused before anything is made', async () => {
  const invitations = () => server.db.all('SELECT * FROM invitations');
  const before = await invitations();
  await assert.rejects(printed(invite, 'sv'), /--language takes de, en, /);
  assert.deepEqual(await invitations(), before);
  assert.equal(existsSync(join(server.dataDir, 'invite-sv.html')), false);
});
