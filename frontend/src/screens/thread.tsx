import { type ReactNode, useCallback } from 'react';
import { ConversationThread } from '../components/messages/conversation-thread';
import { FirstMessage } from '../components/messages/first-message';
import { EmptyState, Screen } from '../components/ui';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';

export function ThreadScreen({
  navigation,
  route,
}: ScreenProps<'Thread'>): ReactNode {
  const { conversationId, adId, roomWantedId } = route.params ?? {};
  const showConversation = useCallback(
    (startedId: string) =>
      navigation.replaceParams({ conversationId: startedId }),
    [navigation],
  );

  if (conversationId)
    return (
      <ConversationThread
        key={conversationId}
        conversationId={conversationId}
      />
    );
  if (adId)
    return (
      <FirstMessage
        key={adId}
        adId={adId}
        roomWantedId={roomWantedId}
        onStarted={showConversation}
      />
    );
  return (
    <Screen title={t('messages.title')}>
      <EmptyState
        icon="message-off-outline"
        title={t('messages.notFound.title')}
        action={{
          label: t('messages.notFound.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
        }}
      />
    </Screen>
  );
}
