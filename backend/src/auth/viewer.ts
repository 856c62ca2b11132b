import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { SearchState } from '../db/functions/search.ts';

export type Viewer = { id: string; sessionId: string; isPremium: boolean };
export type Searcher = Viewer & SearchState;

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only interfaces merge
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export const IS_PUBLIC = 'isPublic';

/** Opens a route, or a whole controller, to callers without a token. */
export function Public(): MethodDecorator & ClassDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}

function readViewer(_data: unknown, context: ExecutionContext): Viewer | null {
  return context.switchToHttp().getRequest<FastifyRequest>().viewer;
}

export const CurrentViewer = createParamDecorator(readViewer);

export const WANTS_SEARCHER = 'wantsSearcher';

/** Gives a `Searcher`, which the guard reads with the session so that a search makes one trip to the database. */
export const CurrentSearcher = createParamDecorator(readViewer, [
  (controller, method) =>
    Reflect.defineMetadata(
      WANTS_SEARCHER,
      true,
      Reflect.get(controller, method!),
    ),
]);
