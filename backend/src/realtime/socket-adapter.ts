import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server, ServerOptions } from 'socket.io';
import { createSocketPool, type SocketPool } from '../db/socket-pool.ts';
import type { Env } from '../env.ts';
import { MAX_SOCKET_PACKET_BYTES } from '../limits.ts';
import { logger } from '../logger.ts';

export const SOCKET_PATH = '/api/socket';

/** On PostgreSQL, events reach sockets that are connected to other servers too. */
export class SocketAdapter extends IoAdapter {
  private readonly relay: SocketPool | undefined;
  private server: Server | undefined;

  constructor({ app, env }: { app: INestApplication; env: Env }) {
    // One event at a time from each socket keeps a person's messages in the order they were sent.
    super(app, { maxConcurrentMessages: 1, maxWaitingMessages: 1000 });
    if (!env.databaseUrl) return;
    this.relay = createSocketPool({
      url: env.databaseUrl,
      onListeningAgain: () => this.dropConnections(),
    });
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server = super.createIOServer(port, {
      ...options,
      path: SOCKET_PATH,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_SOCKET_PACKET_BYTES,
    } as ServerOptions) as Server;
    if (this.relay)
      server.adapter(
        createAdapter(this.relay.pool, {
          errorHandler: (error) => logger.warn({ error }, 'event not relayed'),
        }),
      );
    this.server = server;
    return server;
  }

  override async dispose(): Promise<void> {
    await this.relay?.close();
  }

  /** Events from other servers were missed. Reconnecting makes each app prove its session and fetch what it lacks. */
  private dropConnections(): void {
    for (const socket of this.server?.sockets.sockets.values() ?? [])
      socket.conn.close();
  }
}
