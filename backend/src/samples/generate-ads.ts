import {
  type AdFields,
  BOOST_DAYS,
  EARLY_ACCESS_HOURS,
  STALE_AFTER_DAYS,
  STALE_WARNING_DAYS,
} from '@flatshare/contract';
import { addHours } from 'date-fns';
import { toAnswerColumns } from '../ads/ad-mapping.ts';
import type { AdRow } from '../db/schema/ads.ts';
import { toAdLocation } from '../places/ad-location.ts';
import { StationFinder } from '../places/station-finder.ts';
import { loadPostcodeTable } from '../places/tables/postcode-table.ts';
import { SAMPLE_ADVERTISERS } from './advertisers.ts';
import { inventHome } from './home.ts';
import { PICTURES, type Subject } from './pictures/catalogue.ts';
import { Random } from './random.ts';
import { createSitePicker } from './sites.ts';
import { writeWording } from './wording.ts';

export type SampleAd = {
  row: AdRow;
  /** Indexes into `PICTURES`, the cover first. */
  pictures: number[];
};

export type SampleOptions = {
  count: number;
  now: Date;
  offsetSecret: string;
  seed?: number;
  /** The share of ads to put in London, such as 1 / 3. */
  londonShare?: number;
};

const OLDEST_HOURS = (STALE_AFTER_DAYS - STALE_WARNING_DAYS - 1) * 24;
const BOOSTED_SHARE = 0.003;

const PICTURES_OF = new Map<Subject, number[]>();
for (const [index, { subject }] of PICTURES.entries()) {
  PICTURES_OF.set(subject, [...(PICTURES_OF.get(subject) ?? []), index]);
}

function choosePictures({
  random,
  home,
}: {
  random: Random;
  home: AdFields;
}): number[] {
  const front = home.propertyType === 'house' ? 'house' : 'flats';
  const inside: Subject[] = home.amenities.includes('living_room')
    ? ['living_room', 'kitchen', 'bathroom']
    : ['kitchen', 'bathroom'];
  const bedroom = home.roomSize === 'single' ? 'single_bedroom' : 'bedroom';
  const cover: Subject =
    home.type === 'room'
      ? bedroom
      : random.weighted([
          ['living_room', 4],
          ['kitchen', 1],
          [front, 2],
        ]);
  const others = ([bedroom, ...inside, front] as const).filter(
    (subject) => subject !== cover && random.chance(0.8),
  );
  return [cover, ...others].map((subject) =>
    random.pick(PICTURES_OF.get(subject)!),
  );
}

/** Live ads, one at a time, so that a million take no more memory than one. */
export function* generateSampleAds({
  count,
  now,
  offsetSecret,
  seed = 1,
  londonShare,
}: SampleOptions): Generator<SampleAd> {
  const random = new Random(seed);
  const pickSite = createSitePicker({
    postcodes: loadPostcodeTable(),
    londonShare,
  });
  const stations = new StationFinder();

  for (let made = 0; made < count; made++) {
    const site = pickSite(random);
    const home = inventHome({ random, site, now });
    const ownerId = SAMPLE_ADVERTISERS[home.advertiserType].id;
    const location = toAdLocation({
      secret: offsetSecret,
      ownerId,
      location: site.location,
      stations,
    });
    Object.assign(home, writeWording({ random, home, location }));

    // Rooms go quickly, so recent ads outnumber old ones.
    const publishedAt = addHours(
      now,
      -0.2 - OLDEST_HOURS * random.fraction() ** 1.25,
    );
    const isBoosted = random.chance(BOOSTED_SHARE);
    const row: AdRow = {
      ...toAnswerColumns(home),
      ...location,
      id: random.uuid(),
      ownerId,
      status: 'live',
      version: 1,
      isSample: true,
      publishedAt,
      createdAt: publishedAt,
      updatedAt: publishedAt,
      earlyAccessUntil: addHours(publishedAt, EARLY_ACCESS_HOURS),
      boostedUntil: isBoosted
        ? addHours(now, random.integer(24, BOOST_DAYS * 24))
        : null,
      staleWarnedAt: null,
    };
    yield { row, pictures: choosePictures({ random, home }) };
  }
}
