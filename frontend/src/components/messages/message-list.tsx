import type { Message, PublicProfile } from '@flatshare/contract';
import { useMutation } from '@tanstack/react-query';
import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import {
  deliverMessage,
  loadOlderMessages,
  type Transcript,
} from '../../fetch/messages';
import { useProfile } from '../../fetch/profile';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import {
  removeFromOutbox,
  type UnsentMessage,
  useOutboxStore,
} from '../../stores/outbox';
import { space, useAppTheme } from '../../styles';
import { formatClockTime, formatRecentDay } from '../../utils/dates';
import { PersonSummary } from '../account/person-summary';
import { askToConfirm, FieldMessage, showProblem, TextButton } from '../ui';

function Bubble({
  body,
  note,
  isOwn,
}: {
  body: string;
  note?: string;
  isOwn: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.theirs,
        { backgroundColor: isOwn ? colors.accentFill : colors.surfaceVariant },
      ]}
    >
      <Text
        selectable
        variant="bodyLarge"
        style={[styles.body, isOwn && { color: colors.onAccent }]}
      >
        {body}
      </Text>
      {note ? (
        <Text
          variant="labelSmall"
          style={[
            styles.note,
            { color: isOwn ? colors.onAccent : colors.onSurfaceVariant },
          ]}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function StoredMessage({
  message,
  previous,
}: {
  message: Message;
  previous: Message | undefined;
}): ReactNode {
  const { colors } = useAppTheme();
  const viewerId = useProfile().data?.id;
  const { body, senderId, sentAt } = message;
  return (
    <View style={previous?.senderId !== senderId && styles.turn}>
      {(!previous || !isSameDay(previous.sentAt, sentAt)) && (
        <Text
          variant="labelMedium"
          style={[styles.day, { color: colors.onSurfaceVariant }]}
        >
          {formatRecentDay({ timestamp: sentAt, now: new Date() })}
        </Text>
      )}
      <Bubble
        body={body}
        note={formatClockTime(sentAt)}
        isOwn={senderId === viewerId}
      />
    </View>
  );
}

function WaitingMessage({ message }: { message: UnsentMessage }): ReactNode {
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  if (message.status === 'sending') {
    return (
      <Bubble isOwn body={message.body} note={t('messages.thread.sending')} />
    );
  }

  async function discard(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('messages.thread.discardTitle'),
      message: t('messages.thread.discardMessage'),
      confirmLabel: t('messages.thread.discard'),
      isDestructive: true,
    });
    if (isConfirmed) removeFromOutbox([message.clientId]);
  }

  return (
    <View style={styles.failed}>
      <Bubble isOwn body={message.body} />
      <FieldMessage error={message.problem ?? t('messages.thread.failed')} />
      <View style={styles.actions}>
        <TextButton
          label={t('messages.thread.discard')}
          color={colors.onSurfaceVariant}
          onPress={discard}
        />
        <TextButton
          label={t('common.retry')}
          isDisabled={isOffline}
          onPress={() => deliverMessage(message)}
        />
      </View>
    </View>
  );
}

function Introduction({
  person,
}: {
  person: PublicProfile | null | undefined;
}): ReactNode {
  if (!person) return null;
  return (
    <View style={styles.introduction}>
      <PersonSummary person={person} />
      {person.about ? <Text variant="bodyMedium">{person.about}</Text> : null}
    </View>
  );
}

export function MessageList({
  conversationId,
  otherPerson,
  transcript: { messages, hasOlder },
}: {
  conversationId: string;
  otherPerson: PublicProfile | null | undefined;
  transcript: Transcript;
}): ReactNode {
  const outbox = useOutboxStore((state) => state.messages);
  const older = useMutation({
    mutationFn: loadOlderMessages,
    onError: showProblem,
  });
  const newestFirst = [...messages].reverse();

  // The list is inverted, so its header is at the bottom and its footer at the top.
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <StoredMessage message={item} previous={newestFirst[index + 1]} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View>
          {outbox
            .filter((message) => message.conversationId === conversationId)
            .map((message) => (
              <WaitingMessage key={message.clientId} message={message} />
            ))}
        </View>
      }
      ListFooterComponent={
        hasOlder ? (
          <TextButton
            label={t('messages.thread.older')}
            isBusy={older.isPending}
            onPress={() => older.mutate(conversationId)}
          />
        ) : (
          <Introduction person={otherPerson} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Upside down too: this puts a short thread at the top.
  list: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  introduction: { gap: space.md },
  turn: { marginTop: space.sm },
  day: { marginVertical: space.md, textAlign: 'center' },
  bubble: {
    maxWidth: '84%',
    marginTop: 3,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: 18,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 5 },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 5 },
  body: { lineHeight: 22 },
  note: { alignSelf: 'flex-end', fontWeight: '400' },
  failed: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', marginRight: -space.md },
});
