import type { ClientEvents, ServerEvents } from '@flatshare/contract';
import type { DefaultEventsMap, Socket } from 'socket.io';

export type UserSocket = Socket<
  ClientEvents,
  ServerEvents,
  DefaultEventsMap,
  { userId: string; sessionId: string }
>;

export function userRoom(userId: string): string {
  return `user:${userId}`;
}

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
