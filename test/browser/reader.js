const KEYS = {
  '\n': { key: 'Enter', windowsVirtualKeyCode: 13, text: '\r' },
  '\t': { key: 'Tab', windowsVirtualKeyCode: 9 },
};

/**
 * Types as a reader does, which never waits for the page between keys.
 * @param {string | (string | object)[]} text An object is a key press as the DevTools protocol has it.
 */
export async function read({ context, page }, text) {
  const session = await context.newCDPSession(page);
  const presses = [...text].map((key) => (key.code ? key : (KEYS[key] ?? { key, text: key })));
  await Promise.all(
    presses.flatMap((press) =>
      ['keyDown', 'keyUp'].map((type) =>
        session.send('Input.dispatchKeyEvent', { type, ...press }),
      ),
    ),
  );
}
