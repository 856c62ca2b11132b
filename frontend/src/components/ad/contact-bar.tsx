import {
  type AdCard,
  type AdDetail,
  isOpenToChanges,
  isRunning,
} from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../fetch/profile';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { space } from '../../styles';
import { MarkButtons } from '../cards/mark-buttons';
import { PrimaryButton, SecondaryButton } from '../ui';
import { MutedText } from './ad-parts';

export function ContactBar({
  ad,
  card,
}: {
  ad: AdDetail;
  card: AdCard | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isPremium = useProfile().data?.plan === 'premium';
  const [openedAt] = useState(() => new Date());
  const { id: adId, conversationId, earlyAccessUntil: until } = ad;

  if (ad.isOwn) {
    return (
      <SecondaryButton
        icon="pencil-outline"
        label={t('ad.edit')}
        isDisabled={!isOpenToChanges(ad.status)}
        onPress={() => navigation.navigate('AdEditor', { adId })}
      />
    );
  }

  function contact(): void {
    if (conversationId)
      return navigation.navigate('Thread', { conversationId });
    if (!isPremium && isRunning({ until, now: new Date() }))
      return navigation.navigate('Upgrade', { adId });
    navigation.navigate('Thread', { adId });
  }

  const isClosed = ad.status !== 'live' && !conversationId;
  const isEarly =
    !isClosed && !conversationId && isRunning({ until, now: openedAt });
  const openLabel = t(conversationId ? 'ad.openConversation' : 'ad.message');
  return (
    <>
      {isEarly && until && (
        <MutedText isSmall style={styles.note}>
          {t(isPremium ? 'ad.earlyContactPremium' : 'ad.earlyContactNote', {
            when: format(until, 'EEE HH:mm'),
          })}
        </MutedText>
      )}
      <View style={styles.bar}>
        {card && <MarkButtons ad={card} />}
        <PrimaryButton
          icon={isClosed ? undefined : 'message-text-outline'}
          label={isClosed ? t('ad.closed') : openLabel}
          isDisabled={isClosed || (isOffline && !conversationId)}
          onPress={contact}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  button: { flex: 1 },
});
