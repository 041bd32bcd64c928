import { object, string } from 'yup';
import { isLoopback } from '../../rules/loopback.js';
import { CODE_RULE, parseCode } from '../../rules/ticketCode.js';

// React Native's URL class is partial, so the few parts that matter are matched here.
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?\/*$/;

/**
 * Turns a typed server address into an origin. Without a scheme it is HTTPS, except on loopback.
 * @param {string} text
 * @returns {string | null} Null for no address, or for plain HTTP to another device.
 */
export function serverOrigin(text) {
  const [, typedScheme, host, port = ''] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host) return null;
  const scheme = typedScheme ?? (isLoopback(host) ? 'http' : 'https');
  return scheme === 'https' || isLoopback(host) ? `${scheme}://${host}${port}` : null;
}

export const signInSchema = object({
  server: string()
    .trim()
    .required('Enter the server address that your organizer gave you.')
    .test(
      'origin',
      'Enter a secure address, like https://door.example.org',
      (text) => !text || serverOrigin(text) !== null,
    ),
  email: string().trim().required('Enter your e-mail.').email('That is not an e-mail address.'),
  password: string().required('Enter your password.'),
});

/** An empty field is no error: Enter alone does nothing. */
export const manualEntrySchema = object({
  code: string().test('code', CODE_RULE, (text) => !text?.trim() || parseCode(text) !== null),
});
