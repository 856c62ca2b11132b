import type { Conversation, Message, MessagesQuery } from '@flatshare/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as fc from 'fast-check';
import { useOpenThreadStore } from '../stores/open-thread';
import { useOutboxStore } from '../stores/outbox';
import {
  buildConversation,
  buildId,
  buildMessage,
  buildNotice,
  buildProfile,
} from '../testing/account-builders';
import { fakeSocket } from '../testing/fake-socket';
import { http, setOffline } from '../testing/http';
import { conversationKeys, useInbox } from './conversations';
import { startLiveUpdates } from './live-updates';
import {
  deliverMessage,
  loadOlderMessages,
  sendMessage,
  useTranscript,
} from './messages';
import { setCachedProfile } from './profile';
import { queryClient } from './query-client';

const PAGE_SIZE = 3;
const { id: conversationId } = buildConversation();
const viewer = buildProfile();
const schedule = jest.mocked(Notifications.scheduleNotificationAsync);

let stored: Message[];
let stop: () => void;

function store(overrides: Partial<Message> = {}): Message {
  const message = buildMessage({ position: stored.length + 1, ...overrides });
  stored.push(message);
  return message;
}

function readPage({ after, before = Infinity }: MessagesQuery): object {
  const matching = stored.filter(
    ({ position }) => position > (after ?? 0) && position < before,
  );
  const messages =
    after === undefined
      ? matching.slice(-PAGE_SIZE)
      : matching.slice(0, PAGE_SIZE);
  return { messages, hasMore: matching.length > PAGE_SIZE };
}

function readInbox(): { conversations: Conversation[] } {
  return {
    conversations: [
      buildConversation({
        lastMessage: stored.at(-1),
        unreadCount: stored.length,
      }),
    ],
  };
}

async function openThread(id = conversationId) {
  const { result, unmount } = await renderHook(
    () => ({
      transcript: useTranscript(id).data,
      inbox: useInbox().data,
    }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      ),
    },
  );
  await waitFor(
    () =>
      expect(result.current.transcript && result.current.inbox).toBeDefined(),
    { interval: 1 },
  );
  return {
    close: unmount,
    expectToShow: (messages: Message[]) =>
      waitFor(
        () => expect(result.current.transcript?.messages).toEqual(messages),
        { interval: 1 },
      ),
  };
}

function receive(event: string, payload?: unknown): Promise<void> {
  return act(() => fakeSocket.receive(event, payload));
}

function getShownTitles(): unknown[] {
  return schedule.mock.calls.map(([{ content }]) => content.title);
}

beforeEach(() => {
  stored = [];
  schedule.mockClear();
  setCachedProfile(viewer);
  useOpenThreadStore.setState({ conversationId: null });
  useOutboxStore.setState({ messages: [] });
  http.onGet(/messages$/).reply(({ params }) => [200, readPage(params)]);
  http.onGet('conversations').reply(() => [200, readInbox()]);
  stop = startLiveUpdates({ open: jest.fn() });
});

afterEach(() => stop());

describe('a thread', () => {
  it('shows its copy from before a restart while offline, and then drops what was erased', async () => {
    const id = buildId(99);
    const [kept, erased] = [store(), buildMessage({ position: 2 })];
    queryClient.setQueryData(conversationKeys.messages(id), {
      messages: [kept, erased],
      hasOlder: false,
    });
    queryClient.setQueryData(conversationKeys.inbox, {
      pages: [readInbox()],
      pageParams: [null],
    });
    setOffline(true);
    const thread = await openThread(id);
    await thread.expectToShow([kept, erased]);

    await act(() => setOffline(false));
    await receive('connect');
    await thread.expectToShow([kept]);
  });

  it('fetches every page that it missed on reconnecting', async () => {
    store();
    const thread = await openThread();
    for (let count = 0; count < PAGE_SIZE * 2 + 1; count++) store();
    await receive('connect');
    await thread.expectToShow(stored);
  });

  it('has no gap or duplicate, however events are lost, repeated or reordered', async () => {
    const arrivals = fc.array(fc.nat(7), { minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(arrivals, async (indexes) => {
        stored = [];
        queryClient.removeQueries({ queryKey: ['conversations'] });
        const thread = await openThread();
        for (const index of indexes) {
          while (stored.length <= index) store();
          await receive('message.new', stored[index]);
        }
        await thread.expectToShow(stored);
        await thread.close();
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('opens on the latest page and adds earlier ones', async () => {
    for (let count = 0; count < PAGE_SIZE + 1; count++) store();
    const thread = await openThread();
    await thread.expectToShow(stored.slice(1));
    await act(() => loadOlderMessages(conversationId));
    await thread.expectToShow(stored);
  });
});

describe('a message whose acknowledgement is lost', () => {
  async function sendAndDrop() {
    const thread = await openThread();
    fakeSocket.emitWithAck.mockImplementationOnce(
      async (_event, { clientId, body }) => {
        store({ clientId, body, senderId: viewer.id });
        throw new Error('socket has been disconnected');
      },
    );
    await act(() => sendMessage({ conversationId, body: 'Still free?' }));
    const [unsent] = useOutboxStore.getState().messages;
    expect(unsent).toMatchObject({ body: 'Still free?', status: 'failed' });
    return { thread, unsent: unsent! };
  }

  it('is retried under the same client id, and shows once', async () => {
    const { thread, unsent } = await sendAndDrop();
    fakeSocket.emitWithAck.mockResolvedValueOnce({ message: stored[0]! });
    await act(() => deliverMessage(unsent));
    expect(fakeSocket.emitWithAck.mock.lastCall?.[1].clientId).toBe(
      stored[0]?.clientId,
    );
    await thread.expectToShow(stored);
    expect(useOutboxStore.getState().messages).toEqual([]);
  });

  it('leaves the outbox by itself when catching up finds it', async () => {
    const { thread } = await sendAndDrop();
    await receive('connect');
    await thread.expectToShow(stored);
    expect(useOutboxStore.getState().messages).toEqual([]);
  });
});

describe('notifications', () => {
  it('name the sender, once for each message', async () => {
    await openThread();
    const message = store();
    await receive('message.new', message);
    await receive('message.new', message);
    expect(getShownTitles()).toEqual(['Priya']);
  });

  it('announce a message that came during a drop, but not one that was waiting at the start', async () => {
    const thread = await openThread();
    store({ body: 'Waiting' });
    await receive('connect');
    await thread.expectToShow(stored);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    store({ body: 'Missed' });
    await receive('connect');
    await waitFor(() =>
      expect(schedule.mock.calls.map(([{ content }]) => content.body)).toEqual([
        'Missed',
      ]),
    );
  });

  it("skip one's own messages, the open thread, and everything when switched off", async () => {
    await receive('message.new', store({ senderId: viewer.id }));
    useOpenThreadStore.setState({ conversationId });
    await receive('message.new', store());
    useOpenThreadStore.setState({ conversationId: null });
    setCachedProfile({
      ...viewer,
      notifications: { ...viewer.notifications, messages: false },
    });
    await receive('message.new', store());
    expect(getShownTitles()).toEqual([]);
  });

  it('show each waiting notice once, even if its event races the catch-up', async () => {
    let notices = [
      buildNotice(),
      buildNotice({ kind: 'saved_search_match', count: 3 }),
    ];
    http.onGet('notices').reply(() => [200, { notices }]);
    http.onPost('notices/shown').reply(() => {
      notices = [];
      return [204];
    });
    await Promise.all([
      fakeSocket.receive('connect'),
      fakeSocket.receive('notice.new', notices[0]),
    ]);
    await waitFor(() =>
      expect(
        http.history.get.filter(({ url }) => url === 'notices'),
      ).toHaveLength(2),
    );
    expect(getShownTitles()).toEqual(['Your ad is paused', '3 new ads']);
  });
});
