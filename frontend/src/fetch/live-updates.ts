import type { Message } from '@flatshare/contract';
import { AppState } from 'react-native';
import { pushService } from '../device/push';
import type { PushNotification, PushTarget } from '../device/push-service';
import { t } from '../locales';
import { useOpenThreadStore } from '../stores/open-thread';
import { onSignOut } from '../stores/session';
import { hideToast, showToast } from '../utils/toast';
import {
  conversationKeys,
  getLatestConversations,
  refetchAfresh,
} from './conversations';
import { receiveMessage } from './messages';
import { catchUpOnNotices } from './notices';
import { getCachedProfile } from './profile';
import { holdSocketOpen, socket } from './socket';

function isBeingRead(conversationId: string): boolean {
  return (
    AppState.currentState !== 'background' &&
    useOpenThreadStore.getState().conversationId === conversationId
  );
}

/** Keeps messages and notices current, and announces them, until the returned function is called. */
export function startLiveUpdates({
  open,
}: {
  open: (target: PushTarget) => void;
}): () => void {
  const announcedPositions = new Map<string, number>();
  let hasCaughtUp = false;

  async function notify(notification: PushNotification): Promise<void> {
    if (await pushService.show(notification)) return;
    const { title, body, target } = notification;
    showToast({
      message: t('messages.push.toast', { title, body }),
      action: { label: t('messages.push.open'), onPress: () => open(target) },
    });
    // With one in front of them, people can see what they are asked to allow.
    if (AppState.currentState === 'active') void pushService.register();
  }

  async function announce({
    conversationId,
    position,
    senderId,
    body,
  }: Message): Promise<void> {
    if (position <= (announcedPositions.get(conversationId) ?? 0)) return;
    announcedPositions.set(conversationId, position);
    const profile = getCachedProfile();
    if (!profile?.notifications.messages || senderId === profile.id) return;
    if (isBeingRead(conversationId)) return;
    const sender = getLatestConversations()?.find(
      ({ id }) => id === conversationId,
    )?.otherPerson;
    await notify({
      title: sender?.displayName ?? t('messages.push.newMessage'),
      body,
      target: { kind: 'conversation', id: conversationId },
    });
  }

  async function handleMessage(message: Message): Promise<void> {
    await Promise.all([
      receiveMessage(message),
      refetchAfresh(conversationKeys.inbox),
    ]);
    await announce(message);
  }

  /** What was unread when the app opened shows as a badge. Only what a drop hid is announced. */
  async function catchUpOnMessages(): Promise<void> {
    const before = hasCaughtUp ? getLatestConversations() : undefined;
    await refetchAfresh(conversationKeys.all);
    hasCaughtUp = true;
    if (!before) return;
    const knownIds = new Set(before.map(({ lastMessage }) => lastMessage?.id));
    for (const { lastMessage, unreadCount } of getLatestConversations() ?? []) {
      if (lastMessage && unreadCount > 0 && !knownIds.has(lastMessage.id))
        await announce(lastMessage);
    }
  }

  function handleNotice(): void {
    void catchUpOnNotices(notify);
  }

  function handleConnect(): void {
    void catchUpOnMessages();
    void catchUpOnNotices(notify);
  }

  function handleBlock(): void {
    void refetchAfresh(conversationKeys.all);
  }

  socket.on('connect', handleConnect);
  socket.on('message.new', handleMessage);
  socket.on('conversation.blocked', handleBlock);
  socket.on('notice.new', handleNotice);
  const releaseSocket = holdSocketOpen();
  const stopOpeningTaps = pushService.onReceive(open);

  return () => {
    stopOpeningTaps();
    releaseSocket();
    socket.off('connect', handleConnect);
    socket.off('message.new', handleMessage);
    socket.off('conversation.blocked', handleBlock);
    socket.off('notice.new', handleNotice);
  };
}

// Either may be showing someone's message.
onSignOut(hideToast);
onSignOut(() => pushService.dismissAll());
