import assert from 'node:assert/strict';

const TOKEN = /"(?:\\.|[^"\\])*"|\/\*.*?\*\/|\/\/.*|[\w$./-]+|\S/g;

/** Reads the old-style property list of an Xcode project, and throws if it is malformed. */
export function parseProject(text) {
  const tokens = text.match(TOKEN).filter((token) => !/^\/[*/]/.test(token));
  const accept = (token) => tokens[0] === token && tokens.shift();
  const expect = (token) => assert.equal(tokens.shift(), token);

  function dictionary() {
    const entries = {};
    while (!accept('}')) {
      const key = value();
      assert.ok(!(key in entries), `${key} appears twice`);
      expect('=');
      entries[key] = value();
      expect(';');
    }
    return entries;
  }

  function list() {
    const items = [];
    while (!accept(')')) {
      items.push(value());
      expect(',');
    }
    return items;
  }

  function value() {
    if (accept('{')) return dictionary();
    if (accept('(')) return list();
    const token = tokens.shift();
    assert.match(token, /^["\w$./-]/);
    return token.replace(/^"|"$/g, '');
  }

  const project = value();
  assert.deepEqual(tokens, []);
  return project;
}
