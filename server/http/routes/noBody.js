/**
 * HTTP clients label an empty body in many ways, which must not fail a call that has no use for one.
 * @param {import('fastify').FastifyInstance} scope
 */
export function ignoreBodies(scope) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
}
