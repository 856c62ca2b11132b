import { type ReactNode, useCallback } from 'react';
import { ConversationThread } from '../components/messages/conversation-thread';
import { FirstMessage } from '../components/messages/first-message';
import type { ScreenProps } from '../route-params';

export function ThreadScreen({
  navigation,
  route: { params },
}: ScreenProps<'Thread'>): ReactNode {
  const showConversation = useCallback(
    (conversationId: string) => navigation.replaceParams({ conversationId }),
    [navigation],
  );
  return 'conversationId' in params ? (
    <ConversationThread
      key={params.conversationId}
      conversationId={params.conversationId}
    />
  ) : (
    <FirstMessage key={params.adId} {...params} onStarted={showConversation} />
  );
}
