import type { AdCard } from '@flatshare/contract';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { useIsSeen } from '../../stores/recents';
import { useSearchStore } from '../../stores/search';
import { space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { PressableCard, Tag } from '../ui';
import {
  type Badge,
  getEarlyContactEnd,
  getFacts,
  listBadges,
} from './card-content';
import {
  CardNote,
  CardPhoto,
  FactLine,
  PhotoCaption,
  RentText,
} from './card-parts';
import {
  describeArea,
  describeEarlyContact,
  describeRent,
  describeRentDetail,
  describeType,
} from './card-text';
import { MarkButtons } from './mark-buttons';

type LayoutProps = {
  ad: AdCard;
  badges: Badge[];
  facts: ReturnType<typeof getFacts>;
  earlyContactEnd: string | null;
  heading: string;
  bills: string;
};

function FullLayout(props: LayoutProps): ReactNode {
  const { ad, badges, facts, earlyContactEnd, heading, bills } = props;
  const { colors } = useAppTheme();
  const muted = { color: colors.onSurfaceVariant };
  return (
    <>
      <CardPhoto ad={ad} badges={badges} style={styles.fullPhoto}>
        {earlyContactEnd && (
          <PhotoCaption icon="lightning-bolt">
            <Text variant="labelMedium" style={{ color: colors.onPhoto }}>
              {t('card.earlyContact')}
            </Text>{' '}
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
        <View style={styles.rentRow}>
          <View style={styles.rents}>
            <RentText ad={ad} size={22} />
            <Text variant="bodyMedium" style={muted}>
              {describeRentDetail(ad)}
            </Text>
          </View>
          <Tag label={bills} tone={ad.billsIncluded ? 'success' : 'neutral'} />
        </View>
        <View>
          <Text variant="titleMedium" numberOfLines={2}>
            {heading}
          </Text>
          <Text variant="bodyMedium" numberOfLines={1} style={muted}>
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

function CompactLayout(props: LayoutProps): ReactNode {
  const { ad, badges, facts, earlyContactEnd, heading, bills } = props;
  const { colors } = useAppTheme();
  return (
    <View style={styles.compact}>
      <CardPhoto ad={ad} badges={badges} style={styles.compactPhoto}>
        {earlyContactEnd && (
          <PhotoCaption icon="lightning-bolt" style={styles.tightCaption}>
            {t('card.earlyContact')}
          </PhotoCaption>
        )}
      </CardPhoto>
      <View style={styles.compactBody}>
        <View style={styles.besideButtons}>
          <RentText ad={ad} size={18} />
        </View>
        <Text
          variant="bodySmall"
          numberOfLines={1}
          style={{ color: colors.onSurfaceVariant }}
        >
          {[bills, describeRentDetail(ad)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="titleSmall" numberOfLines={1}>
          {heading}
        </Text>
        <FactLine fact={facts.household} isSmall />
        <FactLine fact={facts.date} isSmall />
        <FactLine fact={facts.distance} isSmall isHighlighted />
      </View>
    </View>
  );
}

function Card({
  ad,
  variant,
  newSince,
  onPress,
  style,
  note,
}: {
  ad: AdCard;
  variant: 'full' | 'compact';
  /** Marks ads published since then as new, in place of the last week's. */
  newSince?: string;
  onPress: (ad: AdCard) => void;
  style?: StyleProp<ViewStyle>;
  /** The viewer's private note. */
  note?: string;
}): ReactNode {
  const isSeen = useIsSeen(ad.id);
  const myPlace = useSearchStore((state) => state.myPlace);
  const now = new Date();
  const content: LayoutProps = {
    ad,
    badges: listBadges({ ad, isSeen, newSince, now }),
    facts: getFacts({ ad, myPlace, now }),
    earlyContactEnd: getEarlyContactEnd({ ad, now }),
    heading: `${describeType(ad)} · ${describeArea(ad)}`,
    bills: t(ad.billsIncluded ? 'card.billsIncluded' : 'card.billsExtra'),
  };
  const spokenParts = [
    ad.title,
    describeRent(ad),
    content.bills,
    content.heading,
    ...Object.values(content.facts).map(({ text }) => text),
    ...content.badges.map(({ label }) => label),
    content.earlyContactEnd && t('card.earlyContact'),
    note && t('card.note', { note }),
  ];
  const isFull = variant === 'full';

  return (
    <PressableCard
      testID="ad-card"
      label={spokenParts.filter(Boolean).join('. ')}
      onPress={() => onPress(ad)}
      style={style}
      overlay={
        <MarkButtons
          ad={ad}
          isOnPhoto={isFull}
          style={isFull ? styles.fullButtons : styles.compactButtons}
        />
      }
    >
      {isFull ? <FullLayout {...content} /> : <CompactLayout {...content} />}
      {note ? <CardNote note={note} /> : null}
    </PressableCard>
  );
}

export const AdCardView = memo(Card);

const styles = StyleSheet.create({
  fullPhoto: { width: '100%', aspectRatio: 16 / 9, padding: 10 },
  fullButtons: { position: 'absolute', top: space.xs, right: space.xs },
  photoCount: { flexShrink: 0, marginLeft: 'auto' },
  fullBody: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  rentRow: { flexDirection: 'row', gap: space.sm },
  rents: {
    flex: 1,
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
  besideButtons: { marginRight: TOUCH_TARGET * 2 - space.lg },
  compactButtons: { position: 'absolute', top: 0, right: 0 },
});
