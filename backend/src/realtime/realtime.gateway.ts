import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Server } from 'socket.io';
import { RequestThrottle } from '../auth/request-throttle.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { toApiError } from '../http/to-api-error.ts';
import { RealtimeService } from './realtime.service.ts';
import { sessionRoom, userRoom, type UserSocket } from './user-socket.ts';

/** Admits the sockets that bring a valid token. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly sessions: SessionsService,
    private readonly throttle: RequestThrottle,
    private readonly realtime: RealtimeService,
  ) {}

  afterInit(server: Server): void {
    this.realtime.attach(server);
    server.use((socket, next) => {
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

  private async admit(socket: UserSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const viewer = await this.sessions.identify(
      typeof token === 'string' ? token : '',
    );
    await this.throttle.countForUser(viewer.id);
    socket.data = { userId: viewer.id, sessionId: viewer.sessionId };
  }
}
