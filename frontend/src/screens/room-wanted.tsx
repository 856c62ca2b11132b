import type { ReactNode } from 'react';
import { RoomWantedForm } from '../components/room-wanted/room-wanted-form';
import { QueryStates, Screen } from '../components/ui';
import { useMyRoomWanted } from '../fetch/room-wanted';
import { t } from '../locales';

export function RoomWantedScreen(): ReactNode {
  const mine = useMyRoomWanted();
  if (mine.data !== undefined) return <RoomWantedForm posted={mine.data} />;
  return (
    <Screen title={t('roomWanted.title')}>
      <QueryStates query={mine}>{() => null}</QueryStates>
    </Screen>
  );
}
