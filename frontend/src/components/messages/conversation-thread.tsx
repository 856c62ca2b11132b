import { BLOCKED_MESSAGE, type Conversation } from '@flatshare/contract';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {
  markRead,
  setBlocked,
  useConversation,
} from '../../fetch/conversations';
import {
  sendMessage,
  type Transcript,
  useTranscript,
} from '../../fetch/messages';
import { useProfile } from '../../fetch/profile';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { useOpenThreadStore } from '../../stores/open-thread';
import { hideToast } from '../../utils/toast';
import {
  askToConfirm,
  Callout,
  IconAction,
  QueryStates,
  Screen,
  showProblem,
  useLeaveGuard,
} from '../ui';
import { AdStrip } from './ad-strip';
import { Composer } from './composer';
import { MessageList } from './message-list';

/** Marks messages as read, and holds back their notifications, only while they can be seen. */
function useReading({
  conversationId,
  transcript,
}: {
  conversationId: string;
  transcript: Transcript | undefined;
}): void {
  const viewerId = useProfile().data?.id;
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOffline = useIsOffline();
  const canMark = useIsFocused() && isAppActive && !isOffline;
  const position = transcript?.messages.findLast(
    ({ senderId, readAt }) => senderId !== viewerId && !readAt,
  )?.position;

  useFocusEffect(
    useCallback(() => {
      useOpenThreadStore.setState({ conversationId });
      // A toast about the last message would now cover it.
      hideToast();
      return () =>
        useOpenThreadStore.setState((open) =>
          open.conversationId === conversationId
            ? { conversationId: null }
            : open,
        );
    }, [conversationId]),
  );

  useEffect(() => {
    // After a failure the count stays, and the next visit clears it.
    if (canMark && position)
      markRead({ conversationId, position }).catch(() => undefined);
  }, [canMark, conversationId, position]);
}

function ClosedNotice({
  conversation,
  onUnblock,
}: {
  conversation: Conversation;
  onUnblock: () => void;
}): ReactNode {
  const viewerId = useProfile().data?.id;
  const isOffline = useIsOffline();
  if (!conversation.otherPerson)
    return <Callout tone="neutral" message={t('messages.thread.closed')} />;
  if (conversation.blockedBy !== viewerId)
    return <Callout tone="neutral" icon="cancel" message={BLOCKED_MESSAGE} />;
  return (
    <Callout
      tone="neutral"
      icon="cancel"
      message={t('messages.thread.youBlocked')}
      action={
        isOffline
          ? undefined
          : { label: t('messages.thread.unblock'), onPress: onUnblock }
      }
    />
  );
}

export function ConversationThread({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const conversation = useConversation(conversationId).data;
  const transcript = useTranscript(conversationId);
  const viewerId = useProfile().data?.id;
  const isOffline = useIsOffline();
  const blocking = useMutation({
    mutationFn: setBlocked,
    onError: showProblem,
  });
  const [text, setText] = useState('');
  const isClosed =
    conversation && (conversation.blockedBy || !conversation.otherPerson);
  const name =
    conversation &&
    (conversation.otherPerson?.displayName ?? t('messages.formerUser'));
  useReading({ conversationId, transcript: transcript.data });
  useLeaveGuard(text.trim() !== '' && !isClosed);

  async function block(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('messages.thread.blockTitle', { name: name ?? '' }),
      message: t('messages.thread.blockMessage'),
      confirmLabel: t('messages.thread.block'),
      isDestructive: true,
    });
    if (isConfirmed) blocking.mutate({ conversationId, blocked: true });
  }

  function send(body: string): void {
    setText('');
    void sendMessage({ conversationId, body });
  }

  return (
    <Screen
      title={name ?? t('messages.title')}
      actions={
        conversation?.otherPerson &&
        conversation.blockedBy !== viewerId && (
          <IconAction
            icon="account-cancel-outline"
            label={t('messages.thread.block')}
            isDisabled={isOffline}
            onPress={block}
          />
        )
      }
      footer={
        isClosed ? (
          <ClosedNotice
            conversation={conversation}
            onUnblock={() =>
              blocking.mutate({ conversationId, blocked: false })
            }
          />
        ) : (
          conversation && (
            <Composer
              text={text}
              onChangeText={setText}
              onSend={send}
              isBusy={!transcript.data}
            />
          )
        )
      }
    >
      {conversation && <AdStrip ad={conversation.ad} />}
      <QueryStates query={transcript}>
        {(loaded) => (
          <MessageList
            conversationId={conversationId}
            otherPerson={conversation?.otherPerson}
            transcript={loaded}
          />
        )}
      </QueryStates>
    </Screen>
  );
}
