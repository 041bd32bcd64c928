/** What the shared loop asks of a platform. A further platform is one file or folder, and its name here. */
import { eventbrite } from './eventbrite.js';
import { pretix } from './pretix/index.js';

/** @import {LinkedEntry} from '../db/platformRecords.js' */
/** @import {Client} from './client.js' */

/**
 * Where an event, a series or an organizer is. An adapter adds fields of its own.
 * @typedef {object} Place
 * @property {string} api Every call goes to a path under this address.
 * @property {boolean} isMetered Otherwise calls are only paced once it has answered 429.
 * @property {'series' | 'organizer'} [whole] Absent for one event, or one date of a series.
 */

/**
 * One of the platform's check-in lists. It becomes a checkpoint with a door.
 * @typedef {object} List
 * @property {string} id
 * @property {string} name
 * @property {string[]} admits Ticket types. None means all.
 * @property {boolean} reentry
 * @property {import('../../rules/policy.js').Policy} [policy]
 * @property {string[]} [differences] Where its door is not as the platform's scanner, each as "has …".
 */

/**
 * One of our events, as the platform has it.
 * @typedef {object} SetUp
 * @property {string} [dateId] For a date of a whole series. The series' own event has its lists for all dates.
 * @property {string} [address] At which that date would be connected alone.
 * @property {{name: string, venueLabel: string | null, startsAt: number, endsAt: number | null, timezone: string}} event
 * @property {number | null} admissionAt
 * @property {List[]} lists
 */

/**
 * What holds for all of a connection's events. An adapter adds fields of its own.
 * @typedef {object} Shop
 * @property {any} terms What the adapter reads tickets by. When it changes, all are read again.
 * @property {string[]} leftOut The names of products that are no tickets.
 * @property {string[]} [dateIds] All dates of a series, the past ones too.
 * @property {boolean} [isTestMode]
 */

/**
 * A way in or out that the platform has on record. It may be the echo of one of ours.
 * @typedef {object} Passage
 * @property {string} id
 * @property {string} list
 * @property {'in' | 'out'} direction
 * @property {number} at
 */

/**
 * A field that is undefined stays as it is, and a ticket with no `code` is never added. `dateIds` are
 * the events that it belongs to, if not just the connection's own. In any other that has it, it is void.
 * `changedAt` is no earlier than its last change.
 * @typedef {Partial<Omit<import('../domain/tickets/ticketNews.js').SourceTicket, 'entries'>>
 *   & {ref: string, passages?: Passage[], dateIds?: string[], changedAt?: number}} PlatformTicket
 */

/**
 * @typedef {object} Page
 * @property {PlatformTicket[]} tickets
 * @property {any} next Asks for the page after it, or is null on the last. It must survive JSON.
 * @property {number} asOf The platform's own time of this answer.
 * @property {number} share How much of the answer has been read with this page, from 0 to 1.
 */

/**
 * @typedef {object} Link
 * @property {Client} client
 * @property {any} place
 * @property {() => any} shop
 * @property {() => Promise<void>} refresh Reads the set-up again, for a product, date or list that is new.
 * @property {Record<string, any>} memory Kept between exchanges for about a minute.
 */

/**
 * For a platform that takes check-ins. `send` must be harmless to repeat.
 * @typedef {object} Writing
 * @property {(link: Link, entry: LinkedEntry, list: string) => Promise<{reason?: string, isWithdrawn?: boolean}>} send
 *   Records the entry, or its undo, or gives the `reason` why the platform will not.
 * `isWithdrawn`: the platform knows it as undone already.
 * @property {(link: Link, ref: string) => Promise<Passage[] | undefined>} readPassages
 */

/**
 * Durations are in milliseconds.
 * @typedef {object} Adapter
 * @property {string} title
 * @property {string} summary
 * @property {[flags: string, description: string][]} options Its own options of `connect`.
 * @property {(address: string, options: any) => Place} locate
 * @property {(place: any) => string} tokenAdvice
 * @property {string} tokenScheme
 * @property {(place: any, token: string) => string} accountOf Whose allowance the calls count against.
 * @property {{calls: number, per: number, burst: number}} allowance Our half of the platform's.
 * @property {number} pollEvery While a door is near.
 * @property {number} overlap How far before the last answer each read of changes begins.
 * @property {number} [readAllEvery] How often all tickets are read, where changes may be incomplete.
 * @property {(client: Client, place: any, options: any) => Promise<{place: Place, address: string, orgName: string, asOf: number}>} inspect
 *   Checks the event and the token's rights, and refuses with the cause.
 * @property {(client: Client, place: any, terms?: any) => Promise<{shop: Shop, events: SetUp[]}>} readSetUp
 * @property {(client: Client, place: any) => Promise<{place: Place, address: string, endsAt: number | null}[]>} [listEvents]
 *   Of an organizer. A series has no end.
 * @property {(link: Link, since: number | null, next: any) => Promise<Page>} readPage
 * @property {(client: Client, place: any, before: number) => Promise<import('./exchange.js').Count>} [countOrders]
 * @property {(passage: Pick<Passage, 'id' | 'at'>, entry: LinkedEntry) => boolean} isSame Whether a
 *   passage is an entry that has another id.
 * @property {Writing} [writing]
 */

/** @type {Record<string, Adapter>} */
export const ADAPTERS = { pretix, eventbrite };
