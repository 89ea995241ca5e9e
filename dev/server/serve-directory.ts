import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves static files without the API's content security policy, which would block inline scripts. */
export async function serveDirectory(
  fastify: FastifyInstance,
  prefix: string,
  root: string,
): Promise<void> {
  await fastify.register(async (scope) => {
    scope.addHook('onSend', async (_request, reply) => {
      reply.raw.removeHeader('content-security-policy');
    });
    await scope.register(fastifyStatic, { root, prefix, decorateReply: false });
  });
}
