import { isLoopback, isSecure } from '../../../rules/loopback.js';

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
  return isSecure({ protocol: `${scheme}:`, hostname: host }) ? `${scheme}://${host}${port}` : null;
}
