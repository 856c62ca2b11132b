import type { ReactNode } from 'react';
import { ConversationRow } from '../components/messages/conversation-row';
import { PagedList } from '../components/paged-list';
import { EmptyState, Screen } from '../components/ui';
import { useInbox } from '../fetch/conversations';
import { t } from '../locales';
import type { TabProps } from '../route-params';

export function InboxScreen({ navigation }: TabProps<'Inbox'>): ReactNode {
  return (
    <Screen title={t('messages.title')}>
      <PagedList
        query={useInbox()}
        getItems={(page) => page.conversations}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            onPress={() =>
              navigation.navigate('Thread', { conversationId: conversation.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('messages.empty.title')}
            message={t('messages.empty.message')}
            action={{
              label: t('messages.empty.action'),
              onPress: () => navigation.navigate('Home'),
            }}
          />
        }
      />
    </Screen>
  );
}
