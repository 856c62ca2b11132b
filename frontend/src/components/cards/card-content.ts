import { type AdCard, isRunning } from '@flatshare/contract';
import { subDays } from 'date-fns';
import { t } from '../../locales';
import type { MyPlace } from '../../stores/search';
import type { IconName, Tone } from '../ui';
import {
  describeAvailability,
  describeDistance,
  describeHousehold,
  describeMiles,
} from './card-text';

const NEW_FOR_DAYS = 7;

export type Badge = { label: string; tone: Tone; icon?: IconName };
export type Fact = { icon: IconName; text: string };

export function listBadges({
  ad,
  isSeen,
  newSince,
  now,
}: {
  ad: AdCard;
  isSeen: boolean;
  newSince: string | undefined;
  now: Date;
}): Badge[] {
  const badges: Badge[] = [];
  const isLive = ad.status === 'live';
  const newAfter = newSince ? new Date(newSince) : subDays(now, NEW_FOR_DAYS);
  if (!isLive) {
    badges.push({ label: t(`labels.status.${ad.status}`), tone: 'error' });
  } else if (isSeen) {
    badges.push({ label: t('card.seen'), tone: 'neutral', icon: 'check' });
  } else if (new Date(ad.publishedAt) > newAfter) {
    badges.push({ label: t('card.new'), tone: 'success' });
  }
  if (isLive && isRunning({ until: ad.boostedUntil, now })) {
    badges.push({ label: t('card.boosted'), tone: 'accent' });
  }
  if (ad.isSample) badges.push({ label: t('card.sample'), tone: 'neutral' });
  return badges;
}

/** When early contact ends, if it still runs. */
export function getEarlyContactEnd({
  ad: { status, earlyAccessUntil: until },
  now,
}: {
  ad: AdCard;
  now: Date;
}): string | null {
  return status === 'live' && isRunning({ until, now }) ? until : null;
}

export function getFacts({
  ad,
  myPlace,
  now,
}: {
  ad: AdCard;
  myPlace: MyPlace | null;
  now: Date;
}): Partial<Record<'household' | 'date' | 'location' | 'distance', Fact>> {
  const household = describeHousehold(ad);
  const facts: ReturnType<typeof getFacts> = {};

  if (household) {
    const icon =
      ad.type === 'room' ? 'account-multiple-outline' : 'key-outline';
    facts.household = { icon, text: household };
  }
  if (ad.status === 'live') {
    const text = describeAvailability(ad, now);
    facts.date = { icon: 'calendar-blank-outline', text };
  } else {
    facts.date = { icon: 'message-off-outline', text: t('card.closed') };
  }
  if (ad.locationPrecision === 'district') {
    const text = t('card.districtOnly');
    facts.location = { icon: 'map-marker-radius-outline', text };
  } else if (ad.nearestStation) {
    const { name, miles } = ad.nearestStation;
    const text = t('card.station', { name, miles: describeMiles(miles) });
    facts.location = { icon: 'train', text };
  }
  if (myPlace) {
    const text = describeDistance({ ad, myPlace });
    facts.distance = { icon: 'map-marker-star-outline', text };
  }
  return facts;
}
