import { randomUUID } from 'node:crypto';
import type { Message } from '@flatshare/contract';
import { expect } from '@jest/globals';
import type { Person } from './people.ts';
import { waitUntil } from './wait.ts';

/** Sends one message, and waits for it to reach the recipient's socket whole. */
export async function expectDelivery({
  from,
  to,
  conversationId,
  body = randomUUID(),
}: {
  from: Person;
  to: Person;
  conversationId: string;
  body?: string;
}): Promise<void> {
  const received: Message[] = [];
  const socket = await to.connect();
  socket.on('message.new', (message) => received.push(message));
  const sent = await from.say({ conversationId, body });
  await waitUntil('the message arrives', () =>
    received.some(({ id }) => id === sent.id),
  );
  socket.off('message.new');
  expect(received.filter(({ id }) => id === sent.id)).toEqual([
    { ...sent, body },
  ]);
}
