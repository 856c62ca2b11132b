import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../api-error.ts';
import { isApiPath } from './api-path.ts';

const PAGE = 'index.html';
/** Expo puts a hash of the content in these names. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the exported app. A path that names no file is one of the app's own routes. */
export async function serveWebApp({
  fastify,
  webDir,
}: {
  fastify: FastifyInstance;
  webDir: string;
}): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: webDir,
    serve: false,
    // Fonts are exported under their place in node_modules/.pnpm.
    dotfiles: 'allow',
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_FILE.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });

  fastify.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    if (isApiPath(request.url)) throw notFound();
    const path = request.params['*'];
    if (extname(path) !== '') return reply.sendFile(path);
    if (!existsSync(join(webDir, PAGE)))
      throw notFound('The web app is not built. Run `npm run build`.');
    return reply.sendFile(PAGE);
  });
}
