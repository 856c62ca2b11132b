import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { RequestThrottle } from './request-throttle.ts';
import { SessionsService } from './sessions.service.ts';
import { IS_PUBLIC, WANTS_SEARCHER } from './viewer.ts';

function readBearerToken(request: FastifyRequest): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly throttle: RequestThrottle,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // Sockets prove their token as they connect.
    if (context.getType() !== 'http') return true;
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const isPublic = this.reflector.getAllAndOverride<boolean | undefined>(
      IS_PUBLIC,
      [context.getHandler(), context.getClass()],
    );
    if (isPublic) {
      await this.throttle.countForAddress(request.ip);
      return true;
    }
    const token = readBearerToken(request);
    request.viewer = await (this.reflector.get(
      WANTS_SEARCHER,
      context.getHandler(),
    )
      ? this.sessions.identifySearcher(token)
      : this.sessions.identify(token));
    await this.throttle.countForUser(request.viewer.id);
    return true;
  }
}
