import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { toApiError } from './to-api-error.ts';

export function sendError(reply: FastifyReply, error: unknown): void {
  const { status, body, retryAfterSeconds } = toApiError(error);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  // The route may have set headers for the reply that it meant to send.
  reply
    .removeHeader('content-encoding')
    .header('cache-control', 'no-store')
    .type('application/json')
    .status(status)
    .send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}
