import type { OutgoingMessage, SendResult } from '@flatshare/contract';

type Listener = (payload?: unknown) => unknown;

const listeners = new Map<string, Set<Listener>>();

/** Stands in for socket.io's client. The browser tests use the real one. */
export const fakeSocket = {
  active: true,
  on(event: string, listener: Listener): void {
    listeners.set(event, new Set(listeners.get(event)).add(listener));
  },
  off(event: string, listener: Listener): void {
    listeners.get(event)?.delete(listener);
  },
  connect: jest.fn(),
  disconnect: jest.fn().mockReturnThis(),
  timeout: jest.fn().mockReturnThis(),
  emitWithAck: jest.fn<Promise<SendResult>, [string, OutgoingMessage]>(),
  async receive(event: string, payload?: unknown): Promise<void> {
    await Promise.all(
      [...(listeners.get(event) ?? [])].map((listener) => listener(payload)),
    );
  },
};
