import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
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

const STATUS_FOR_FAULT: Record<string, number> = {
  HPE_HEADER_OVERFLOW: 431,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

/** For a request that Node could not parse, where there is only the connection to answer on. */
export function sendParserError(
  { code }: { code: string },
  socket: Socket,
): void {
  const { status, body } = toApiError({
    status: STATUS_FOR_FAULT[code] ?? 400,
  });
  const json = JSON.stringify(body);
  if (socket.writable)
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(json)}`,
        'Connection: close',
        '',
        json,
      ].join('\r\n'),
    );
  socket.destroy();
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}
