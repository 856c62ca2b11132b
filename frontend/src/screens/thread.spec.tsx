import { BLOCKED_MESSAGE, type Conversation } from '@flatshare/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useOutboxStore } from '../stores/outbox';
import {
  buildConversation,
  buildId,
  buildMessage,
  buildProfile,
} from '../testing/account-builders';
import { fakeSocket } from '../testing/fake-socket';
import { http, setOffline } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import { ThreadScreen } from './thread';

async function openConversation(
  overrides: Partial<Conversation> = {},
): Promise<void> {
  const conversation = buildConversation(overrides);
  http.onGet(`conversations/${conversation.id}`).reply(200, conversation);
  http
    .onGet(/messages$/)
    .reply(200, { messages: [buildMessage()], hasMore: false });
  await renderWithApp(ThreadScreen, {
    params: { conversationId: conversation.id },
  });
  await screen.findByText('Message 1');
}

async function write(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Write a message'), text);
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

beforeEach(() => useOutboxStore.setState({ messages: [] }));

it('marks what is on screen as read', async () => {
  await openConversation();
  await waitFor(() => expect(http.history.put[0]?.data).toBe('{"position":1}'));
});

it('keeps a failed message on screen to retry', async () => {
  await openConversation();
  fakeSocket.emitWithAck.mockRejectedValueOnce(new Error('timed out'));
  await write('Still free?');
  await fireEvent.press(getSendButton());
  expect(await screen.findByText('Not sent.')).toBeVisible();

  fakeSocket.emitWithAck.mockImplementationOnce(
    async (_event, { body, clientId }) => ({
      message: buildMessage({
        position: 2,
        body,
        clientId,
        senderId: buildProfile().id,
      }),
    }),
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
  expect(await screen.findAllByText('Still free?')).toHaveLength(1);
});

it('sends 2,000 characters but not one more, and nothing offline', async () => {
  await openConversation();
  await write('a'.repeat(2001));
  expect(getSendButton()).toBeDisabled();
  await write('a'.repeat(2000));
  expect(getSendButton()).toBeEnabled();
  await act(() => setOffline(true));
  expect(getSendButton()).toBeDisabled();
});

it('takes the composer away from a blocked person', async () => {
  await openConversation({ blockedBy: buildId(9002) });
  expect(await screen.findByText(BLOCKED_MESSAGE)).toBeVisible();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
  expect(screen.getByRole('button', { name: 'Block' })).toBeEnabled();
});

it('offers Unblock, and not Block, to the person who blocked', async () => {
  await openConversation({ blockedBy: buildProfile().id });
  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});

it('explains a link that names no conversation', async () => {
  await renderWithApp(ThreadScreen);
  expect(screen.getByText('We couldn’t find that conversation')).toBeVisible();
});

it('opens Upgrade on a 402, and keeps the text for afterwards', async () => {
  http
    .onPost('conversations')
    .reply(402, { code: 'early_access', message: 'Premium only.' });
  const { getRoute } = await renderWithApp(ThreadScreen, {
    params: { adId: buildId(1) },
  });
  await write('Still free?');
  await fireEvent.press(getSendButton());
  await waitFor(() => expect(getRoute()?.name).toBe('Upgrade'));
  expect(
    screen.getByDisplayValue('Still free?', { includeHiddenElements: true }),
  ).toBeTruthy();
});
