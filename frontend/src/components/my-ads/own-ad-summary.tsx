import { type AdStatus, toMonthlyPence } from '@flatshare/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toPicture, useDraftPictures } from '../../fetch/photos';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { pickAdFields, readAdForm } from '../../utils/ad-form';
import { MutedText } from '../ad/ad-parts';
import { describeRent, describeType } from '../cards/card-text';
import { Icon, Tag, type Tone } from '../ui';
import type { OwnAd } from './own-ads';

const STATUS_TONES: Record<AdStatus, Tone> = {
  draft: 'neutral',
  live: 'success',
  paused: 'warning',
  let: 'accent',
  removed: 'error',
};

/** A published ad is shown as seekers see it, and a draft as it was last typed. */
export function describeOwnAd({ status, ad, draft }: OwnAd): {
  title: string;
  rent: string;
  place: string;
} {
  const reading = status === 'draft' && draft ? readAdForm(draft) : undefined;
  const fields = reading?.fields ?? pickAdFields(ad ?? {});
  const area = reading
    ? (reading.location?.areaName ?? draft?.form.postcode)
    : ad?.areaName;
  return {
    title:
      (reading ? draft?.form.title.trim() : fields.title) ||
      t('myAds.untitled'),
    rent: fields.rent
      ? describeRent({ rentPcm: toMonthlyPence(fields.rent) })
      : '',
    place: [describeType(fields), area].filter(Boolean).join(' · '),
  };
}

export function OwnAdSummary({ own }: { own: OwnAd }): ReactNode {
  const { colors } = useAppTheme();
  const { status, ad, draft } = own;
  const { title, rent, place } = describeOwnAd(own);
  const draftPhotos = status === 'draft' ? draft?.photos : undefined;
  const [draftCover] = useDraftPictures(draftPhotos?.slice(0, 1) ?? []);
  const cover = draftPhotos ? draftCover : ad?.photos.map(toPicture)[0];

  return (
    <View style={styles.summary}>
      <View style={[styles.cover, { backgroundColor: colors.surfaceVariant }]}>
        {cover ? (
          <Image
            accessibilityLabel=""
            source={cover.thumbnailUri}
            placeholder={cover.blurhash && { blurhash: cover.blurhash }}
            recyclingKey={cover.id}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image-outline" size={28} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.terms}>
          <Tag
            label={t(`labels.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
          <Text variant="titleMedium" style={styles.rent}>
            {rent}
          </Text>
        </View>
        <MutedText>{place}</MutedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  cover: {
    width: '30%',
    maxWidth: 120,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
  },
  words: { flex: 1, gap: space.xs },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  rent: { fontWeight: '700' },
});
