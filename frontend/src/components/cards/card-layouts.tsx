import type { AdCard } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { useMarksStore } from '../../stores/marks';
import { space, TOUCH_TARGET, useAppTheme, useIsStacked } from '../../styles';
import { Tag } from '../ui';
import type { Badge, getFacts } from './card-content';
import { CardPhoto, FactLine, PhotoCaption, RentText } from './card-parts';
import {
  describeArea,
  describeEarlyContact,
  describeType,
  shortenPlaceLabel,
} from './card-text';

export type CardContent = {
  ad: AdCard;
  badges: Badge[];
  facts: ReturnType<typeof getFacts>;
  earlyContactEnd: string | null;
  rentDetail: string;
  bills: string;
};

export function FullLayout(content: CardContent): ReactNode {
  const { ad, badges, facts, earlyContactEnd, rentDetail, bills } = content;
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();
  const muted = { color: colors.onSurfaceVariant };
  return (
    <>
      <CardPhoto ad={ad} badges={badges} style={styles.fullPhoto}>
        {earlyContactEnd && (
          <PhotoCaption icon="lightning-bolt">
            {describeEarlyContact(earlyContactEnd)}
          </PhotoCaption>
        )}
        {ad.photoCount > 1 && (
          <PhotoCaption icon="image-multiple-outline" style={styles.photoCount}>
            {ad.photoCount}
          </PhotoCaption>
        )}
      </CardPhoto>
      <View style={styles.fullBody}>
        <View style={[styles.rentRow, isStacked && styles.stacked]}>
          <View style={[styles.rents, !isStacked && styles.fill]}>
            <RentText ad={ad} size={22} />
            {rentDetail ? (
              <Text variant="bodyMedium" style={muted}>
                {rentDetail}
              </Text>
            ) : null}
          </View>
          <Tag label={bills} tone={ad.billsIncluded ? 'success' : 'neutral'} />
        </View>
        <View>
          <Text variant="titleMedium" numberOfLines={2}>
            {describeType(ad)} · {describeArea(ad)}
          </Text>
          <Text
            variant="bodyMedium"
            numberOfLines={isStacked ? 2 : 1}
            style={muted}
          >
            {ad.title}
          </Text>
        </View>
        <View style={[styles.facts, { borderColor: colors.outlineVariant }]}>
          <FactLine fact={facts.household} />
          <View style={styles.factPair}>
            <FactLine fact={facts.date} />
            <FactLine fact={facts.location} />
          </View>
          <FactLine fact={facts.distance} isHighlighted />
        </View>
      </View>
    </>
  );
}

export function CompactLayout(content: CardContent): ReactNode {
  const { ad, badges, facts, earlyContactEnd, rentDetail, bills } = content;
  const { colors } = useAppTheme();
  const isHidden = useMarksStore(({ marks }) => marks[ad.id] === 'hidden');
  return (
    <View style={styles.compact}>
      <CardPhoto ad={ad} badges={badges} isSmall style={styles.compactPhoto}>
        {earlyContactEnd && (
          <PhotoCaption icon="lightning-bolt" style={styles.tightCaption}>
            {t('card.earlyContact')}
          </PhotoCaption>
        )}
      </CardPhoto>
      <View style={styles.compactBody}>
        <View style={isHidden ? styles.besideUnhide : styles.besideButtons}>
          <RentText ad={ad} size={18} />
        </View>
        <Text
          variant="bodySmall"
          numberOfLines={2}
          style={{ color: colors.onSurfaceVariant }}
        >
          {[bills, rentDetail].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="titleSmall" numberOfLines={2}>
          {describeType(ad)} · {shortenPlaceLabel(ad.areaName)}
        </Text>
        <FactLine fact={facts.household} isSmall />
        <FactLine fact={facts.date} isSmall />
        <FactLine fact={facts.distance} isSmall isHighlighted />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fullPhoto: { width: '100%', aspectRatio: 16 / 9, padding: 10 },
  photoCount: { flexShrink: 0, marginLeft: 'auto' },
  fullBody: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  rentRow: { flexDirection: 'row', gap: space.sm },
  stacked: { flexDirection: 'column', gap: space.xs },
  fill: { flex: 1 },
  rents: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  facts: {
    gap: space.xs,
    marginTop: 6,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  factPair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
  },
  compact: { flexGrow: 1, flexDirection: 'row' },
  compactPhoto: { width: '33%', padding: 6 },
  tightCaption: { gap: 0, paddingHorizontal: space.xs },
  compactBody: { flex: 1, gap: 2, padding: 10, paddingLeft: space.md },
  besideUnhide: { marginRight: TOUCH_TARGET * 2 + space.md },
  besideButtons: { marginRight: TOUCH_TARGET * 2 - space.sm },
});
