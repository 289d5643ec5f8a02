import type { FastifyInstance } from 'fastify';

/**
 * A phone's HTTP cache writes a response without this header to disk, where it outlives a
 * sign-out, and may answer a later request with it. The media routes replace the header.
 */
export function registerCacheControl(app: FastifyInstance): void {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
