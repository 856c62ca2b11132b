import type { OutgoingMessage } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './session';

export type UnsentMessage = Required<OutgoingMessage> & {
  status: 'sending' | 'failed';
  /** The server's reason, if it refused. */
  problem?: string;
};

/** Messages that the server has not yet acknowledged, oldest first. */
export const useOutboxStore = create<{ messages: UnsentMessage[] }>()(
  persist(() => ({ messages: [] as UnsentMessage[] }), {
    name: 'outbox',
    storage: createJSONStorage(() => AsyncStorage),
    // Whatever was on its way when the app closed comes back ready to retry.
    partialize: ({ messages }) => ({
      messages: messages.map((message) => ({ ...message, status: 'failed' })),
    }),
  }),
);

export function addToOutbox(message: UnsentMessage): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: [...messages, message],
  }));
}

export function updateInOutbox({
  clientId,
  status,
  problem,
}: Pick<UnsentMessage, 'clientId' | 'status' | 'problem'>): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, status, problem } : message,
    ),
  }));
}

export function removeFromOutbox(clientIds: (string | null)[]): void {
  const gone = new Set(clientIds);
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(({ clientId }) => !gone.has(clientId)),
  }));
}

onSignOut(() => useOutboxStore.setState({ messages: [] }));
