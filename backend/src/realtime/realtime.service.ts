import type { ServerEvents } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import type { Server } from 'socket.io';
import { afterCommit } from '../db/index.ts';
import { sessionRoom, userRoom } from './user-socket.ts';

/** Reaches people's sockets, on every server. Inside a transaction, each call waits for the commit. */
@Injectable()
export class RealtimeService {
  private server: Server | undefined;

  attach(server: Server): void {
    this.server = server;
  }

  emit<Event extends keyof ServerEvents>({
    userIds,
    event,
    payload,
  }: {
    /** Never empty: to socket.io, no rooms means everyone. */
    userIds: [string, ...string[]];
    event: Event;
    payload: Parameters<ServerEvents[Event]>[0];
  }): void {
    afterCommit(() =>
      this.server?.to(userIds.map(userRoom)).emit(event, payload),
    );
  }

  disconnectSession(sessionId: string): void {
    this.disconnectRoom(sessionRoom(sessionId));
  }

  disconnectUser(userId: string): void {
    this.disconnectRoom(userRoom(userId));
  }

  private disconnectRoom(room: string): void {
    afterCommit(() => this.server?.in(room).disconnectSockets(true));
  }
}
