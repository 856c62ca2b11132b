import { type AdDetail, toMonthlyPence } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useDraftPictures } from '../../fetch/photos';
import { useProfile } from '../../fetch/profile';
import { t } from '../../locales';
import type { FormReading } from '../../utils/ad-form';
import type { Draft } from '../../utils/draft';
import { AdBody } from '../ad/ad-body';
import { PhotoCarousel } from '../ad/photo-carousel';
import { Callout } from '../ui';
import { useLocatedAd } from './use-located-ad';

export function AdPreview({
  draft,
  reading,
}: {
  draft: Draft;
  reading: FormReading;
}): ReactNode {
  const profile = useProfile().data;
  const located = useLocatedAd({ draft, reading });
  const pictures = useDraftPictures(draft.photos);
  if (!profile) return null;

  const { fields, location } = reading;
  const { rent } = fields;
  const ad: AdDetail = {
    ...fields,
    id: draft.id,
    status: 'live',
    version: 0,
    rentPcm: rent && toMonthlyPence(rent),
    rentPw: rent?.period === 'week' ? rent.pence : null,
    areaName: location?.areaName ?? null,
    postcodeDistrict: location?.postcodeDistrict ?? null,
    nation: location?.nation ?? null,
    locationPrecision: location?.locationPrecision ?? null,
    lat: located?.lat ?? null,
    lng: located?.lng ?? null,
    circleRadiusMetres: located?.circleRadiusMetres ?? null,
    stations: located?.stations ?? [],
    otherRooms: [],
    photos: [],
    publishedAt: null,
    updatedAt: new Date(draft.editedAt).toISOString(),
    earlyAccessUntil: null,
    boostedUntil: null,
    isSample: false,
    isOwn: true,
    advertiser: profile,
    note: '',
    conversationId: null,
  };

  return (
    <ScrollView>
      <PhotoCarousel pictures={pictures} />
      <AdBody
        ad={ad}
        notices={
          <Callout icon="eye-outline" message={t('editor.previewNote')} />
        }
      />
    </ScrollView>
  );
}
