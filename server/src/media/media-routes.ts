import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { App } from '../app-context.ts';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../../media', import.meta.url));

/** A media path holds a hash of its content, so a response never changes. */
export async function registerMediaRoutes(app: App): Promise<void> {
  await app.register(fastifyStatic, {
    root: MEDIA_DIRECTORY,
    prefix: '/media/',
    index: false,
    immutable: true,
    maxAge: '365d',
    allowedPath: (path) => path.endsWith('.webp'),
    setHeaders: (reply) => reply.header('cross-origin-resource-policy', 'cross-origin'),
  });
}
