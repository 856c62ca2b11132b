import type {
  ClientEvents,
  OutgoingMessage,
  SendResult,
  ServerEvents,
} from '@flatshare/contract';
import { io, type Socket } from 'socket.io-client';
import { SOCKET_PATH } from '../realtime/socket-adapter.ts';

export type TestSocket = Socket<ServerEvents, ClientEvents>;

/** Rejects with the server's refusal. The socket ends when the server closes. */
export function connectSocket({
  url,
  token,
}: {
  url: string;
  token: unknown;
}): Promise<TestSocket> {
  const socket: TestSocket = io(url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', (error) => {
      reject(error);
      socket.close();
    });
    // A server that dies midway through the handshake raises no connect_error.
    // A refusal closes first and raises it just after, so let that win.
    socket.io.once('close', (reason) =>
      setImmediate(() => reject(new Error(reason))),
    );
  });
}

/** Call it before the action that causes the event. */
export function nextEvent(
  socket: TestSocket,
  event: keyof ServerEvents | 'disconnect',
): Promise<unknown> {
  return new Promise((resolve) => (socket as Socket).once(event, resolve));
}

/** Takes anything, so that tests can send what the contract forbids. */
export function sendOverSocket(
  socket: TestSocket,
  message: unknown,
): Promise<SendResult> {
  return socket.emitWithAck('message.send', message as OutgoingMessage);
}
