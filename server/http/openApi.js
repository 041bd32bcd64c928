import swagger from '@fastify/swagger';
import { REFUSAL } from '../../rules/api.js';
import { named } from '../../rules/schema.js';
import { ORGANIZER_PREFIX } from './routes/organizer/index.js';

const OPEN_TO_ALL = ['/health', '/auth/login', '/erasures', '/scans/receipts'];
const WITH_OPTIONAL_TOKEN = ['/auth/invite', '/auth/invite/look'];

const NO_CONTENT = { description: 'Done', type: 'null' };

/** @param {string} description */
const bearer = (description) =>
  /** @type {const} */ ({ type: 'http', scheme: 'bearer', description });

/**
 * Serves a description of every API route that is added to `api` after this.
 * @param {import('fastify').FastifyInstance} api
 */
export async function describeRoutes(api) {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Event Check In Scanner', version: '2' },
      servers: [{ url: '/' }],
      tags: [
        { name: 'doors', description: 'For the scanner app' },
        { name: 'organizer', description: "For an organization's own platform" },
      ],
      components: {
        securitySchemes: {
          token: bearer('From signing in, or from accepting an invitation'),
          key: bearer('From "checkin key add"'),
        },
      },
    },
    transform: ({ schema, url }) => ({ url, schema: describe(schema, url) }),
    transformObject: (document) => gatherNamed(/** @type {any} */ (document).openapiObject),
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}

/**
 * @param {import('fastify').FastifySchema} schema
 * @param {string} url
 * @returns {import('fastify').FastifySchema}
 */
function describe(schema, url) {
  const isOrganizer = url.startsWith(ORGANIZER_PREFIX);
  const reply = /** @type {{200?: object} | undefined} */ (schema.response)?.[200];
  /** @type {(part: object, suffix: string) => object} A part that has a name of its own keeps it. */
  const withName = (part, suffix) =>
    named(
      `${schema.operationId}${suffix}`.replace(/^./, (first) => first.toUpperCase()),
      part,
    );
  const success = reply
    ? { 200: { description: 'Done', ...withName(reply, 'Reply') } }
    : { 204: NO_CONTENT };
  return {
    ...schema,
    tags: [isOrganizer ? 'organizer' : 'doors'],
    security: isOrganizer ? [{ key: [] }] : doorSecurity(url),
    body: schema.body && withName(schema.body, 'Request'),
    response: {
      ...success,
      '4xx': { ...REFUSAL, description: 'Refused, in words for whoever asked' },
      '5xx': { ...REFUSAL, description: 'The server is busy or cannot write. Repeat the call' },
    },
  };
}

/**
 * @param {string} url
 * @returns {Record<string, string[]>[]}
 */
function doorSecurity(url) {
  if (WITH_OPTIONAL_TOKEN.includes(url)) return [{}, { token: [] }];
  return OPEN_TO_ALL.includes(url) ? [] : [{ token: [] }];
}

/**
 * Moves each schema that has a `title` to the components, and leaves a reference to it.
 * @param {{paths: object, components: object}} document
 */
function gatherNamed(document) {
  /** @type {Record<string, object>} */
  const schemas = {};
  const paths = JSON.parse(JSON.stringify(document.paths), (_key, value) => {
    if (typeof value?.title !== 'string') return value;
    schemas[value.title] = { ...value, description: undefined };
    return { $ref: `#/components/schemas/${value.title}` };
  });
  return /** @type {any} */ ({
    ...document,
    paths,
    components: { ...document.components, schemas },
  });
}
