import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import uuid from 'react-native-uuid';
import { pushService } from '../../device/push';
import { useAdDetail } from '../../fetch/ads';
import { toApiProblem } from '../../fetch/client';
import { startConversation } from '../../fetch/conversations';
import { t } from '../../locales';
import { EmptyState, Screen, useLeaveGuard } from '../ui';
import { AdStrip } from './ad-strip';
import { Composer } from './composer';

const PAYMENT_REQUIRED = 402;

/** A thread that does not exist yet: a seeker writing about an ad, or its owner answering a room wanted. */
export function FirstMessage({
  adId,
  roomWantedId,
  onStarted,
}: {
  adId: string;
  roomWantedId?: string;
  onStarted: (conversationId: string) => void;
}): ReactNode {
  const navigation = useNavigation();
  const ad = useAdDetail(adId).data;
  const existingId = roomWantedId ? undefined : ad?.conversationId;
  // The id changes only with the text, so sending again after a timeout makes one message.
  const [{ text, clientId }, setDraft] = useState(() => ({
    text: '',
    clientId: uuid.v4(),
  }));
  const opening = useMutation({
    mutationFn: startConversation,
    // Waiting for a reply is the moment when notifications make sense.
    onSuccess: () => void pushService.register(),
    onError: (error) => {
      if (toApiProblem(error).status === PAYMENT_REQUIRED)
        navigation.navigate('Upgrade', { adId });
    },
  });
  const problem = opening.error ? toApiProblem(opening.error) : undefined;
  const conversationId =
    opening.data?.id ?? (text === '' ? existingId : undefined);

  useLeaveGuard(text.trim() !== '' && !conversationId);
  useEffect(() => {
    if (conversationId) onStarted(conversationId);
  }, [conversationId, onStarted]);

  return (
    <Screen
      title={
        ad && !ad.isOwn
          ? ad.advertiser.displayName
          : t('messages.thread.newTitle')
      }
      footer={
        <Composer
          text={text}
          onChangeText={(typed) =>
            setDraft({ text: typed, clientId: uuid.v4() })
          }
          onSend={(body) =>
            opening.mutate({ adId, roomWantedId, body, clientId })
          }
          isBusy={opening.isPending}
          error={
            problem?.status === PAYMENT_REQUIRED ? undefined : problem?.message
          }
        />
      }
    >
      {ad !== undefined && (
        <AdStrip
          ad={
            ad && {
              ...ad,
              title: ad.title ?? t('ad.untitled'),
              thumbnailUrl: ad.photos[0]?.thumbnailUrl ?? null,
            }
          }
        />
      )}
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {ad?.isSample ? (
          <EmptyState
            icon="flask-outline"
            title={t('messages.thread.sampleTitle')}
            message={t('messages.thread.sampleMessage')}
          />
        ) : (
          <EmptyState
            icon="hand-wave-outline"
            title={t('messages.thread.openerTitle')}
            message={t(
              roomWantedId
                ? 'messages.thread.advertiserOpener'
                : 'messages.thread.seekerOpener',
            )}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
