import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Env } from '../env.ts';
import { isApiPath } from './api-path.ts';

export function addSecurityHeaders({
  fastify,
  env,
}: {
  fastify: FastifyInstance;
  env: Env;
}): void {
  // Local use is plain HTTP, from a phone on the same network too.
  const strictTransportSecurity = env.isProduction;

  const forPages = helmet({
    strictTransportSecurity,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Picked photos are blob or data URLs until they are uploaded, and the map draws in workers.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
  });

  // Headers that only concern documents would add a few hundred bytes to every search.
  const forApi = helmet({
    strictTransportSecurity,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: {
      policy: env.corsOrigins.length > 0 ? 'cross-origin' : 'same-origin',
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  fastify.addHook('onRequest', (request, reply, done) => {
    if (!isApiPath(request.url))
      return forPages(request.raw, reply.raw, () => done());
    // Replies are personal unless their route says otherwise.
    reply.header('cache-control', 'no-store');
    forApi(request.raw, reply.raw, () => done());
  });
}
