import type { AdCard } from '@flatshare/contract';
import { memo, type ReactNode } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { t } from '../../locales';
import { useIsSeen } from '../../stores/recents';
import { useSearchStore } from '../../stores/search';
import { space } from '../../styles';
import { PressableCard } from '../ui';
import { getEarlyContactEnd, getFacts, listBadges } from './card-content';
import { type CardContent, CompactLayout, FullLayout } from './card-layouts';
import { CardNote } from './card-parts';
import {
  describeArea,
  describeRent,
  describeRentDetail,
  describeType,
} from './card-text';
import { MarkButtons } from './mark-buttons';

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
  const rentPeriod = useSearchStore((state) => state.rentPeriod);
  const now = new Date();
  const content: CardContent = {
    ad,
    badges: listBadges({ ad, isSeen, newSince, now }),
    facts: getFacts({ ad, myPlace, now }),
    earlyContactEnd: getEarlyContactEnd({ ad, now }),
    rentDetail: describeRentDetail(ad, rentPeriod),
    bills: t(ad.billsIncluded ? 'card.billsIncluded' : 'card.billsExtra'),
  };
  const spokenParts = [
    ad.title,
    describeRent(ad),
    content.rentDetail,
    content.bills,
    describeType(ad),
    describeArea(ad),
    ...Object.values(content.facts).map(({ text }) => text),
    ...content.badges.map(({ label }) => label),
    content.earlyContactEnd && t('card.earlyContact'),
    note && t('card.note', { note }),
  ];
  const isFull = variant === 'full';

  return (
    <PressableCard
      testID="ad-card"
      // In a browser, voice control needs the name to be the visible text.
      label={
        Platform.OS === 'web'
          ? undefined
          : spokenParts.filter(Boolean).join('. ')
      }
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
  fullButtons: { position: 'absolute', top: space.xs, right: space.xs },
  compactButtons: { position: 'absolute', top: 0, right: 0 },
});
