import type { ClientEvents, ServerEvents } from '@flatshare/contract';
import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
  WebSocketServer,
} from '@nestjs/websockets';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { RequestThrottle } from '../auth/request-throttle.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { afterCommit } from '../db/index.ts';
import { toApiError } from '../http/to-api-error.ts';

type SocketIdentity = { userId: string; sessionId: string };

export type UserSocket = Socket<
  ClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketIdentity
>;

function userRoom(userId: string): string {
  return `user:${userId}`;
}

function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Admits sockets and addresses events to people. Inside a transaction, each call waits for the commit. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer()
  private readonly server!: Server<
    ClientEvents,
    ServerEvents,
    DefaultEventsMap,
    SocketIdentity
  >;

  constructor(
    private readonly sessions: SessionsService,
    private readonly throttle: RequestThrottle,
  ) {}

  afterInit(): void {
    this.server.use((socket, next) => {
      this.admit(socket).then(
        () => next(),
        (error: unknown) => {
          const { body } = toApiError(error);
          next(Object.assign(new Error(body.code), { data: body }));
        },
      );
    });
  }

  async handleConnection(socket: UserSocket): Promise<void> {
    const { userId, sessionId } = socket.data;
    await socket.join([userRoom(userId), sessionRoom(sessionId)]);
    // A sign-out between admission and joining would have missed this socket.
    await this.sessions.resume(sessionId).catch(() => socket.conn.close());
  }

  emit<Event extends keyof ServerEvents>({
    userIds,
    event,
    payload,
  }: {
    userIds: string[];
    event: Event;
    payload: Parameters<ServerEvents[Event]>[0];
  }): void {
    // To socket.io, no rooms means everyone.
    if (userIds.length === 0) return;
    const server: Server = this.server;
    afterCommit(() => server.to(userIds.map(userRoom)).emit(event, payload));
  }

  disconnectSession(sessionId: string): void {
    this.disconnectRoom(sessionRoom(sessionId));
  }

  disconnectUser(userId: string): void {
    this.disconnectRoom(userRoom(userId));
  }

  private disconnectRoom(room: string): void {
    afterCommit(() => this.server.in(room).disconnectSockets(true));
  }

  private async admit(socket: UserSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const viewer = await this.sessions.identify(
      typeof token === 'string' ? token : '',
    );
    await this.throttle.countForUser(viewer.id);
    socket.data = { userId: viewer.id, sessionId: viewer.sessionId };
  }
}
