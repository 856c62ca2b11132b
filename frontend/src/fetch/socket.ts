import type { ClientEvents, ServerEvents } from '@flatshare/contract';
import NetInfo from '@react-native-community/netinfo';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '../device/server-address';
import { useConnectionStore } from '../stores/connection';
import { endSession, useSessionStore } from '../stores/session';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** The app's one socket. socket.io reconnects it with backoff after a drop. */
export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  path: '/api/socket',
  transports: ['websocket'],
  autoConnect: false,
  reconnectionDelay: FIRST_RETRY_MS,
  reconnectionDelayMax: LONGEST_RETRY_MS,
  auth: (send) => send({ token: useSessionStore.getState().token }),
});

/** Keeps the socket open until the returned function is called. */
export function holdSocketOpen(): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let refusals = 0;

  // socket.io gives up when the server itself refuses or closes the connection.
  function retryIfGivenUp(): void {
    if (socket.active) return;
    const delay = Math.min(FIRST_RETRY_MS * 2 ** refusals++, LONGEST_RETRY_MS);
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), delay);
  }

  function handleConnect(): void {
    refusals = 0;
  }

  function handleConnectError({ message }: Error): void {
    if (message === 'unauthorized') void endSession();
    else retryIfGivenUp();
  }

  function handleDisconnect(): void {
    void NetInfo.refresh();
    retryIfGivenUp();
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', handleDisconnect);
  socket.connect();

  // Back online, the old connection may be dead unnoticed or deep in its backoff.
  const stopWatching = useConnectionStore.subscribe((now, before) => {
    if (now.isOffline || !before.isOffline) return;
    socket.disconnect().connect();
    clearTimeout(retry);
  });

  return () => {
    stopWatching();
    clearTimeout(retry);
    socket.off('connect', handleConnect);
    socket.off('connect_error', handleConnectError);
    socket.off('disconnect', handleDisconnect);
    socket.disconnect();
    // A message still queued must never go out under the next account.
    socket.sendBuffer = [];
  };
}
