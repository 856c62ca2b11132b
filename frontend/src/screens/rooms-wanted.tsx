import { getAreaBounds, type SearchArea } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../components/paged-list';
import { AreaSheet } from '../components/room-wanted/area-sheet';
import { RoomWantedCard } from '../components/room-wanted/room-wanted-card';
import {
  BottomSheet,
  Chip,
  EmptyState,
  Icon,
  ListRow,
  QueryStates,
  Screen,
} from '../components/ui';
import { useMyAds } from '../fetch/ads';
import { useRoomsWanted } from '../fetch/room-wanted';
import { t } from '../locales';
import { space } from '../styles';

function ChooseAdSheet({
  roomWantedId,
  onClose,
}: {
  roomWantedId: string;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const myAds = useMyAds();
  const liveAds = myAds.data?.filter(({ status }) => status === 'live') ?? [];

  function postAd(): void {
    onClose();
    navigation.navigate('AdEditor');
  }

  function write(adId: string): void {
    onClose();
    navigation.navigate('Thread', { adId, roomWantedId });
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('roomWanted.browse.chooseAd')}
    >
      <QueryStates
        query={myAds}
        isEmpty={() => liveAds.length === 0}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={t('roomWanted.browse.noAdTitle')}
            message={t('roomWanted.browse.noAdMessage')}
            action={{ label: t('roomWanted.browse.postAd'), onPress: postAd }}
          />
        }
      >
        {() =>
          liveAds.map(({ id, title, areaName }) => (
            <ListRow
              key={id}
              icon="home-outline"
              title={title ?? t('ad.untitled')}
              subtitle={areaName ?? undefined}
              trailing={<Icon name="chevron-right" />}
              onPress={() => write(id)}
            />
          ))
        }
      </QueryStates>
    </BottomSheet>
  );
}

export function RoomsWantedScreen(): ReactNode {
  const [area, setArea] = useState<SearchArea>();
  const [isPickingArea, setIsPickingArea] = useState(false);
  const [contactedId, setContactedId] = useState<string>();
  const roomsWanted = useRoomsWanted(area && getAreaBounds(area));

  return (
    <Screen title={t('roomWanted.browse.title')}>
      <View style={styles.area}>
        <Chip
          icon="map-marker-outline"
          label={area?.label ?? t('roomWanted.browse.anywhere')}
          isSelected={area !== undefined}
          onPress={() => setIsPickingArea(true)}
          onRemove={area && (() => setArea(undefined))}
        />
      </View>
      <PagedList
        query={roomsWanted}
        getItems={(page) => page.items}
        renderItem={(item) => (
          <RoomWantedCard
            roomWanted={item}
            onContact={() => setContactedId(item.id)}
          />
        )}
        contentStyle={styles.list}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('roomWanted.browse.emptyTitle')}
            message={t('roomWanted.browse.emptyMessage')}
          />
        }
      />
      <AreaSheet
        isOpen={isPickingArea}
        onClose={() => setIsPickingArea(false)}
        onPick={setArea}
      />
      {contactedId && (
        <ChooseAdSheet
          roomWantedId={contactedId}
          onClose={() => setContactedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  list: {
    gap: space.lg,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: 48,
  },
});
