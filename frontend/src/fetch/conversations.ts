import type {
  Conversation,
  InboxPage,
  NewConversation,
} from '@flatshare/contract';
import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { adKeys } from './ads';
import { api } from './client';
import { KEEP_OFFLINE, queryClient } from './query-client';

export const conversationKeys = {
  all: ['conversations'],
  inbox: ['conversations', 'inbox'],
  one: (id: string) => ['conversations', 'one', id],
  messages: (id: string) => ['conversations', 'messages', id],
};

const inboxQuery = infiniteQueryOptions({
  ...KEEP_OFFLINE,
  queryKey: conversationKeys.inbox,
  queryFn: async ({ pageParam: cursor }) =>
    (await api.get<InboxPage>('conversations', { params: { cursor } })).data,
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

export function useInbox(): UseInfiniteQueryResult<InfiniteData<InboxPage>> {
  return useInfiniteQuery(inboxQuery);
}

export function useUnreadTotal(): number {
  return useInbox().data?.pages[0]?.unreadTotal ?? 0;
}

export function getLatestConversations(): Conversation[] | undefined {
  return queryClient.getQueryData(inboxQuery.queryKey)?.pages[0]?.conversations;
}

/** Starts again even if a first load is under way, as that may predate the change. */
export async function refetchAfresh(
  queryKey: readonly unknown[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    ...KEEP_OFFLINE,
    queryKey: conversationKeys.one(id),
    queryFn: async () =>
      (await api.get<Conversation>(`conversations/${encodeURIComponent(id)}`))
        .data,
    // The inbox's copy fills the header at once.
    placeholderData: () =>
      getLatestConversations()?.find((listed) => listed.id === id),
  });
}

export async function startConversation(
  opening: NewConversation,
): Promise<Conversation> {
  const { data } = await api.post<Conversation>('conversations', opening);
  void refetchAfresh(conversationKeys.all);
  // An ad names the viewer's conversation about it.
  void queryClient.invalidateQueries({
    queryKey: [...adKeys.details, opening.adId],
  });
  return data;
}

export async function setBlocked({
  conversationId,
  blocked,
}: {
  conversationId: string;
  blocked: boolean;
}): Promise<void> {
  const { data } = await api.put<Conversation>(
    `conversations/${conversationId}/block`,
    { blocked },
  );
  queryClient.setQueryData(conversationKeys.one(conversationId), data);
  void refetchAfresh(conversationKeys.inbox);
}

export async function markRead({
  conversationId,
  position,
}: {
  conversationId: string;
  position: number;
}): Promise<void> {
  await api.put(`conversations/${conversationId}/read`, { position });
  await refetchAfresh(conversationKeys.inbox);
}
