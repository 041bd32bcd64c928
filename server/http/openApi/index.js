import swagger from '@fastify/swagger';
import { ORGANIZER_PREFIX } from '../routes/organizer/index.js';
import { INTEGER, listOf, object, STRING } from '../routes/schemas.js';
import { DOOR_REPLIES } from './doorReplies.js';

const OPEN_TO_ALL = ['/health', '/auth/login', '/auth/invite'];

const NO_CONTENT = { description: 'Done', type: 'null' };
const REFUSAL = {
  description: 'Refused, in words for whoever asked',
  ...object(
    { message: STRING },
    {
      code: STRING,
      eventIds: listOf(STRING),
      problems: listOf(object({ index: INTEGER, message: STRING })),
    },
  ),
};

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
  const success = reply ? { 200: { description: 'Done', ...reply } } : { 204: NO_CONTENT };
  return {
    ...schema,
    tags: [isOrganizer ? 'organizer' : 'doors'],
    security: OPEN_TO_ALL.includes(url) ? [] : [{ [isOrganizer ? 'key' : 'token']: [] }],
    response: { ...success, default: REFUSAL },
  };
}
