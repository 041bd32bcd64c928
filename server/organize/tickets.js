/** Printing tickets. */
import { countSlips, printSlips } from '../domain/reports/slips.js';
import { requireOwnTickets, sendSheet } from './pages.js';
import { LANGUAGE_CHOICES } from './volunteers.js';

/**
 * @param {import('./pages.js').Pages} pages
 * @param {import('./uploads.js').Uploads} uploads
 */
export function ticketPages({ page }, uploads) {
  page(
    '/tickets',
    'tickets',
    async (visit) => {
      requireOwnTickets(visit);
      const { db, event } = visit;
      const upload = uploads.find(event.id);
      return { ...(await countSlips(db, event.id)), languages: LANGUAGE_CHOICES, upload };
    },
    async (visit) => {
      requireOwnTickets(visit);
      const { db, event, form, text } = visit;
      const { html } = await printSlips(db, event, {
        codes: form.has('code') ? [text('code')] : undefined,
        changed: text('which') === 'changed',
        language: LANGUAGE_CHOICES.find(([tag]) => tag === text('language'))?.[0],
      });
      return sendSheet(visit, html);
    },
  );
}
