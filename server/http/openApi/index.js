import swagger from '@fastify/swagger';
import { ORGANIZER_PREFIX } from '../routes/organizer/index.js';
import { DOOR_REPLIES } from './doorReplies.js';
import { DOOR_OPERATIONS, gatherNamed, REFUSAL, withNames } from './names.js';

const OPEN_TO_ALL = ['/health', '/auth/login', '/erasures'];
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
  const reply =
    /** @type {{200?: object} | undefined} */ (schema.response)?.[200] ?? DOOR_REPLIES[url];
  const operationId = schema.operationId ?? DOOR_OPERATIONS[url];
  const success = reply
    ? { 200: { description: 'Done', ...withNames(reply, `${operationId}Reply`) } }
    : { 204: NO_CONTENT };
  const refusal = withNames(REFUSAL);
  return {
    ...schema,
    operationId,
    tags: [isOrganizer ? 'organizer' : 'doors'],
    security: isOrganizer ? [{ key: [] }] : doorSecurity(url),
    body: schema.body && withNames(schema.body, `${operationId}Request`),
    response: {
      ...success,
      '4xx': { ...refusal, description: 'Refused, in words for whoever asked' },
      '5xx': { ...refusal, description: 'The server is busy or cannot write. Repeat the call' },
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
