import { inviteOrganizer } from '../../server/domain/events/organizers.js';
import { PASSWORD } from '../support/server.js';

/** The words of a page, without its markup. */
const wordsOf = (html) =>
  html
    .replace(/<[^>]*>/g, ' ')
    .replaceAll('&#39;', "'")
    .replaceAll('&quot;', '"')
    .replace(/\s+/g, ' ');

/** A browser with no script, as the organizer's page sees it. Each call follows its redirects. */
export function visitor(url, cookies = new Map()) {
  async function send(path, { headers, ...options } = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(new URL(path, url), {
      redirect: 'manual',
      headers: { cookie, ...headers },
      ...options,
    });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(.../^(.*?)=([^;]*)/.exec(line).slice(1));
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 303) return send(response.headers.get('location'));
    const html = String(bytes);
    const { status } = response;
    return { path, status, headers: response.headers, bytes, html, text: wordsOf(html) };
  }
  const post = (path, fields = {}, headers = { origin: url }) =>
    send(path, {
      method: 'POST',
      headers,
      body: fields instanceof FormData ? fields : new URLSearchParams(fields),
    });

  /** Waits for as long as a list is worked on. */
  async function settled(page) {
    if (!page.headers.has('refresh')) return page;
    await new Promise((done) => setTimeout(done, 200));
    return settled(await send(page.headers.get('refresh').split('url=')[1] ?? page.path));
  }

  return {
    cookies,
    get: (path) => send(path),
    post,
    async upload(base, content, name = 'guests.csv') {
      const form = new FormData();
      form.set('file', new Blob([content]), name);
      return settled(await post(`${base}/list`, form));
    },
    /** Sends a form of the list's page, with its columns as they are proposed. */
    async step(page, name, fields) {
      const step = /name="step" value="(.*?)"/.exec(page.html)[1];
      const uses = [...page.html.matchAll(/name="(use\d+)".*?value="(\w+)" selected/gs)];
      const proposed = Object.fromEntries(uses.map(([, field, use]) => [field, use]));
      return settled(await post(`${page.path}/${name}`, { step, ...proposed, ...fields }));
    },
  };
}

/** A new organizer of an organization, signed in. */
export async function organizerOf({ db, url, now = Date.now }, orgId) {
  const organizer = visitor(url);
  const email = `organizer-${Math.random().toString(36).slice(2)}@example.com`;
  const link = await inviteOrganizer(db, { orgId }, now());
  await organizer.post(link, { name: 'Olga Organizer', email, password: PASSWORD });
  return { ...organizer, email };
}
