import type { AdCard, AdDetail } from '@flatshare/contract';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { AdBody } from '../components/ad/ad-body';
import { ContactBar } from '../components/ad/contact-bar';
import { PhotoCarousel } from '../components/ad/photo-carousel';
import { PrivateNote } from '../components/ad/private-note';
import { toCard } from '../components/ad/to-card';
import { AdCardView } from '../components/cards/ad-card-view';
import { describeRent } from '../components/cards/card-text';
import { offerLink } from '../components/offer-link';
import {
  Callout,
  EmptyState,
  IconAction,
  QueryStates,
  Screen,
  SectionHeading,
  TextButton,
  useGoBack,
} from '../components/ui';
import { useAdDetail } from '../fetch/ads';
import { setMark } from '../fetch/marks';
import { toPicture } from '../fetch/photos';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { useIsOffline } from '../stores/connection';
import { useMark, useMarksStore } from '../stores/marks';
import { recordView, useRecentAd } from '../stores/recents';

function shareAd(card: AdCard): Promise<void> {
  return offerLink({
    title: t('ad.shareTitle', { title: card.title, rent: describeRent(card) }),
    path: `/ads/${card.id}`,
  });
}

function Notices({ ad }: { ad: AdDetail }): ReactNode {
  const mark = useMark(ad.id);
  return (
    <>
      {ad.status !== 'live' && (
        <Callout tone="warning" message={t(`ad.statusNote.${ad.status}`)} />
      )}
      {mark === 'hidden' && (
        <Callout
          tone="neutral"
          icon="eye-off-outline"
          message={t('ad.hiddenNote')}
          action={{
            label: t('card.unhide'),
            onPress: () => setMark({ ad: ad.id, mark: 'none' }),
          }}
        />
      )}
      {mark === 'saved' && <PrivateNote ad={ad} />}
    </>
  );
}

function LoadedAd({
  ad,
  navigation,
}: { ad: AdDetail } & Pick<ScreenProps<'Ad'>, 'navigation'>): ReactNode {
  const card = useMemo(() => toCard(ad), [ad]);
  const adId = ad.id;

  useEffect(() => {
    if (card && !ad.isOwn) recordView(card);
  }, [card, ad.isOwn]);

  return (
    <Screen
      title={ad.areaName ?? undefined}
      actions={
        card && (
          <IconAction
            icon="share-variant-outline"
            label={t('ad.share')}
            onPress={() => shareAd(card)}
          />
        )
      }
      footer={<ContactBar ad={ad} card={card} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <PhotoCarousel
          pictures={ad.photos.map(toPicture)}
          onOpen={(index) => navigation.navigate('Gallery', { adId, index })}
        />
        <AdBody ad={ad} notices={<Notices ad={ad} />}>
          {ad.otherRooms.length > 0 && (
            <SectionHeading title={t('ad.otherRooms')} />
          )}
          {ad.otherRooms.map((room) => (
            <AdCardView
              key={room.id}
              ad={room}
              variant="compact"
              onPress={() => navigation.push('Ad', { adId: room.id })}
            />
          ))}
          {ad.isSample && (
            <Callout tone="neutral" message={t('ad.sampleNote')} />
          )}
          {!ad.isOwn && (
            <TextButton
              icon="flag-outline"
              label={t('ad.report')}
              onPress={() => navigation.navigate('Report', { adId })}
            />
          )}
        </AdBody>
      </ScrollView>
    </Screen>
  );
}

function useKeptCard(adId: string): AdCard | undefined {
  const recent = useRecentAd(adId);
  const saved = useMarksStore(
    ({ offlineSaved, latestCards }) =>
      offlineSaved.find((item) => item.adId === adId)?.ad ??
      latestCards.find(({ id }) => id === adId),
  );
  return saved ?? recent;
}

export function AdScreen({ route, navigation }: ScreenProps<'Ad'>): ReactNode {
  const { adId } = route.params;
  const query = useAdDetail(adId);
  const keptCard = useKeptCard(adId);
  const isOffline = useIsOffline();
  const goBack = useGoBack();
  const { data: ad, refetch } = query;

  // Coming back from a thread or the editor, the ad may have changed.
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );

  if (ad) return <LoadedAd ad={ad} navigation={navigation} />;
  if (ad === undefined && isOffline && keptCard) {
    return (
      <Screen isScrolling title={keptCard.areaName}>
        <AdCardView
          ad={keptCard}
          variant="full"
          onPress={() => void refetch()}
        />
        <Callout
          tone="neutral"
          icon="cloud-off-outline"
          message={t('ad.cardOnly')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <QueryStates query={query}>
        {() => (
          <EmptyState
            icon="home-off-outline"
            title={t('ad.goneTitle')}
            message={t('ad.goneBody')}
            action={{ label: t('ad.goneAction'), onPress: goBack }}
          />
        )}
      </QueryStates>
    </Screen>
  );
}
