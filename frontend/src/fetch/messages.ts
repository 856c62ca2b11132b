import type {
  Message,
  MessagesPage,
  MessagesQuery,
  OutgoingMessage,
} from '@flatshare/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import {
  addToOutbox,
  removeFromOutbox,
  updateInOutbox,
} from '../stores/outbox';
import { api, REQUEST_TIMEOUT_MS } from './client';
import { conversationKeys, refetchAfresh } from './conversations';
import { KEEP_OFFLINE, queryClient } from './query-client';
import { socket } from './socket';

/** Always an unbroken run, oldest first, so "after the last one" is exactly what is missing. */
export type Transcript = { messages: Message[]; hasOlder: boolean };

/** A transcript from before a restart is shown but never added to, as messages in it may have been erased. */
const loadedIds = new Set<string>();

function getTranscript(conversationId: string): Transcript | undefined {
  if (!loadedIds.has(conversationId)) return undefined;
  return queryClient.getQueryData(conversationKeys.messages(conversationId));
}

function setTranscript(conversationId: string, transcript: Transcript): void {
  queryClient.setQueryData(
    conversationKeys.messages(conversationId),
    transcript,
  );
}

function addMessages(transcript: Transcript, added: Message[]): Transcript {
  const byPosition = new Map(
    [...transcript.messages, ...added].map((message) => [
      message.position,
      message,
    ]),
  );
  const messages = [...byPosition.values()].sort(
    (a, b) => a.position - b.position,
  );
  return { ...transcript, messages };
}

async function fetchPage(
  conversationId: string,
  params: MessagesQuery,
): Promise<MessagesPage> {
  const path = `conversations/${encodeURIComponent(conversationId)}/messages`;
  const { data } = await api.get<MessagesPage>(path, { params });
  // A message can be stored even though its acknowledgement never arrived.
  removeFromOutbox(data.messages.map(({ clientId }) => clientId));
  return data;
}

async function fetchTranscript(conversationId: string): Promise<Transcript> {
  const known = getTranscript(conversationId);
  if (!known) {
    const { messages, hasMore } = await fetchPage(conversationId, {});
    loadedIds.add(conversationId);
    return { messages, hasOlder: hasMore };
  }
  const missed: Message[] = [];
  let page: MessagesPage;
  do {
    const after = (missed.at(-1) ?? known.messages.at(-1))?.position ?? 0;
    page = await fetchPage(conversationId, { after });
    missed.push(...page.messages);
  } while (page.hasMore);
  // The socket may have added to the transcript in the meantime.
  return addMessages(getTranscript(conversationId) ?? known, missed);
}

export function useTranscript(
  conversationId: string,
): UseQueryResult<Transcript> {
  return useQuery({
    ...KEEP_OFFLINE,
    queryKey: conversationKeys.messages(conversationId),
    queryFn: () => fetchTranscript(conversationId),
    staleTime: 0,
  });
}

export async function loadOlderMessages(conversationId: string): Promise<void> {
  const before = getTranscript(conversationId)?.messages[0]?.position;
  const { messages, hasMore } = await fetchPage(conversationId, { before });
  const transcript = getTranscript(conversationId);
  if (!transcript) return;
  setTranscript(conversationId, {
    ...addMessages(transcript, messages),
    hasOlder: hasMore,
  });
}

/** Takes a message from the socket, which may repeat one or follow a gap. */
export async function receiveMessage(message: Message): Promise<void> {
  const { conversationId, position, clientId } = message;
  const transcript = getTranscript(conversationId);
  const lastPosition = transcript?.messages.at(-1)?.position ?? 0;
  if (transcript && position <= lastPosition + 1) {
    if (position > lastPosition)
      setTranscript(conversationId, addMessages(transcript, [message]));
    removeFromOutbox([clientId]);
  } else {
    await refetchAfresh(conversationKeys.messages(conversationId));
  }
}

/** Never rejects: a failure stays in the outbox. Its client id makes a retry safe. */
export async function deliverMessage({
  conversationId,
  body,
  clientId,
}: Required<OutgoingMessage>): Promise<void> {
  updateInOutbox({ clientId, status: 'sending' });
  const result = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('message.send', { conversationId, body, clientId })
    .catch(() => undefined);
  if (result && 'message' in result) {
    await receiveMessage(result.message);
    removeFromOutbox([clientId]);
  } else {
    updateInOutbox({
      clientId,
      status: 'failed',
      problem: result?.error.message,
    });
  }
}

export function sendMessage(
  message: Omit<OutgoingMessage, 'clientId'>,
): Promise<void> {
  const outgoing = { ...message, clientId: uuid.v4() };
  addToOutbox({ ...outgoing, status: 'sending' });
  return deliverMessage(outgoing);
}
