import type { AdDetail } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { useSearchStore } from '../../stores/search';
import { radius, space, useAppTheme } from '../../styles';
import { describeDistance, describeMiles } from '../cards/card-text';
import { AreaMap } from '../map/area-map';
import { SectionHeading } from '../ui';
import { IconLine, MutedText } from './ad-parts';

export function LocationSection({ ad }: { ad: AdDetail }): ReactNode {
  const { colors } = useAppTheme();
  const myPlace = useSearchStore((state) => state.myPlace);
  const { lat, lng, circleRadiusMetres, stations, postcodeDistrict } = ad;
  if (lat === null || lng === null || circleRadiusMetres === null) return null;
  const circleNote =
    ad.locationPrecision === 'district'
      ? t('ad.location.districtCircle', { district: postcodeDistrict ?? '' })
      : t('ad.location.circle');

  return (
    <View style={styles.section}>
      <SectionHeading title={t('ad.location.title')} />
      <View style={styles.map}>
        <AreaMap center={{ lat, lng }} radiusMetres={circleRadiusMetres} />
      </View>
      {myPlace && !ad.isOwn && (
        <IconLine icon="map-marker-star-outline" color={colors.primary}>
          {describeDistance({ ad: { ...ad, lat, lng }, myPlace })}
        </IconLine>
      )}
      {stations.map(({ name, miles }, index) => (
        <IconLine key={index} icon="train" trailing={describeMiles(miles)}>
          {name}
        </IconLine>
      ))}
      <MutedText isSmall>
        {stations.length > 0
          ? `${circleNote} ${t('ad.location.straightLine')}`
          : circleNote}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.sm },
  map: { overflow: 'hidden', borderRadius: radius.card },
});
