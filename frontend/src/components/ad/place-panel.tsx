import { type Ad, isStayAPreference } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { t } from '../../locales';
import { SectionPanel } from '../ui';
import { FactGrid, IconLine, MutedText, TwoColumns } from './ad-parts';
import { AMENITY_ICONS, listPlaceFacts } from './ad-text';

export function PlacePanel({ ad }: { ad: Ad }): ReactNode {
  return (
    <SectionPanel icon="home-outline" title={t('ad.place.title')}>
      <FactGrid facts={listPlaceFacts(ad)} />
      {isStayAPreference(ad) && (
        <MutedText isSmall>{t('ad.place.stayPreference')}</MutedText>
      )}
      {ad.amenities.length > 0 && <Divider />}
      <TwoColumns>
        {ad.amenities.map((amenity) => (
          <IconLine key={amenity} icon={AMENITY_ICONS[amenity]}>
            {t(`labels.amenity.${amenity}`)}
          </IconLine>
        ))}
      </TwoColumns>
    </SectionPanel>
  );
}
