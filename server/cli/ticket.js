import { Option } from 'commander';
import { CODE_RULE, namesOtherEvent, parseCode } from '../../rules/ticketCode.js';
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { setTicketStatus } from '../domain/tickets.js';
import { withDatabase } from './dataFolder.js';
import { resolveEvent } from './resolve.js';

/** @param {import('commander').Command} program */
export function addTicketCommands(program) {
  program
    .command('ticket')
    .description('single tickets')
    .command('set')
    .description("change a ticket's status; a check-in that it has stays")
    .argument('<event>', "the event's name or id")
    .argument('<code>', "the ticket's code")
    .addOption(new Option('--status <status>').choices(TICKET_STATUSES).makeOptionMandatory())
    .action(
      withDatabase(async (db, eventName, text, { status }) => {
        const event = await resolveEvent(db, eventName);
        const parsed = parseCode(text);
        if (!parsed) throw new Error(CODE_RULE);
        if (namesOtherEvent(parsed, event.id)) throw new Error('That code names another event.');
        const ticket = { eventId: event.id, code: parsed.code, status };
        await setTicketStatus(db, ticket, Date.now());
      }),
    );
}
