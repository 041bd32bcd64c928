import { object, string } from 'yup';
import { LABEL_MAX_LENGTH } from '../../../rules/limits.js';
import { isLoopback } from '../../../rules/loopback.js';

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

// Messengers and mail programs add a query to the links that they pass on.
const INVITATION = /^([^?#\s]+)(?:\?[^#\s]*)?#invite=([\w-]+)$/;

/**
 * Reads an invitation link, `<address>/#invite=<secret>`.
 * @param {string} text
 * @returns {{server: string, invite: string} | null}
 */
export function parseInvitation(text) {
  const [, address = '', invite] = INVITATION.exec(text.trim()) ?? [];
  const server = serverOrigin(address);
  return server ? { server, invite } : null;
}

export const invitationSchema = object({
  displayName: string()
    .trim()
    .required('Enter your name.')
    .max(LABEL_MAX_LENGTH, 'That name is too long.'),
});
