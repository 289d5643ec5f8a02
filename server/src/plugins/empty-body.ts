import type { FastifyInstance } from 'fastify';

/** HTTP clients add a default Content-Type to a POST without a body, which Fastify refuses. */
export function registerEmptyBodyHandling(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ headers }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });
}
