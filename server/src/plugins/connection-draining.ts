import type { FastifyInstance } from 'fastify';

/** Without this, a request that is running at shutdown leaves a keep-alive connection open. */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
