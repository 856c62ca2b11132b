import {
  createParamDecorator,
  type CustomDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export type Viewer = { id: string; sessionId: string; isPremium: boolean };

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export const IS_PUBLIC = 'isPublic';

/** Opens a route, or a whole controller, to callers without a token. */
export function Public(): CustomDecorator {
  return SetMetadata(IS_PUBLIC, true);
}

export const CurrentViewer = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().viewer,
);
