import type { Conversation } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { space, useAppTheme } from '../../styles';
import { formatMoment } from '../../utils/dates';
import { Avatar, CountBadge } from '../ui';

function describeLastMessage({
  lastMessage,
  otherPerson,
  blockedBy,
}: Conversation): string {
  if (blockedBy) return t('messages.blocked');
  if (!lastMessage) return '';
  return lastMessage.senderId === otherPerson?.id
    ? lastMessage.body
    : t('messages.ownPreview', { body: lastMessage.body });
}

export function ConversationRow({
  conversation,
  onPress,
}: {
  conversation: Conversation;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const { ad, otherPerson, unreadCount, lastMessageAt } = conversation;
  const name = otherPerson?.displayName ?? t('messages.formerUser');
  const subject = ad?.title ?? t('messages.adGone');
  const preview = describeLastMessage(conversation);
  const moment = formatMoment({ timestamp: lastMessageAt, now: new Date() });
  const unread =
    unreadCount > 0 && t('messages.unread', { count: unreadCount });
  const quiet = { color: colors.onSurfaceVariant };

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Avatar
        name={otherPerson?.displayName}
        photoUrl={otherPerson?.photoUrl}
        size={52}
      />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            variant="titleMedium"
            numberOfLines={1}
            style={[styles.fill, unread && styles.bold]}
          >
            {name}
          </Text>
          <Text variant="bodySmall" style={quiet}>
            {moment}
          </Text>
        </View>
        <Text variant="bodySmall" numberOfLines={1} style={quiet}>
          {subject}
        </Text>
        <View style={[styles.line, styles.preview]}>
          <Text
            variant="bodyMedium"
            numberOfLines={1}
            style={[styles.fill, unread ? styles.bold : quiet]}
          >
            {preview}
          </Text>
          {unread && (
            <View accessible role="img" aria-label={unread}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  preview: { marginTop: 2 },
  fill: { flex: 1 },
  bold: { fontWeight: '700' },
});
