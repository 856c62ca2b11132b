import {
  type AdFields,
  type AdvertiserType,
  doesAdvertiserLiveThere,
  type OccupationCounts,
} from '@flatshare/contract';
import type { Random } from './random.ts';

type Household = Pick<
  AdFields,
  | 'currentFlatmates'
  | 'flatmateAgeMin'
  | 'flatmateAgeMax'
  | 'flatmateOccupations'
  | 'genderMix'
  | 'genderPreference'
  | 'pets'
  | 'smokingOk'
>;

type Share = {
  random: Random;
  advertiserType: AdvertiserType;
  isStudentLet: boolean;
  bedrooms: number;
};

/** Yes with the given chance, unless the advertiser skipped the question. */
export function answerOrSkip(random: Random, yes: number): boolean | null {
  return random.chance(0.12) ? null : random.chance(yes);
}

function inventOccupations(
  { random, isStudentLet }: Share,
  count: number,
): OccupationCounts {
  const occupations = { student: 0, professional: 0, other: 0 };
  for (let person = 0; person < count; person++) {
    const occupation = random.weighted([
      ['student', isStudentLet ? 200 : 1],
      ['professional', 14],
      ['other', 1],
    ]);
    occupations[occupation]++;
  }
  return occupations;
}

function inventYoungestAge({
  random,
  advertiserType,
  isStudentLet,
}: Share): number {
  if (isStudentLet) return random.integer(18, 22);
  if (advertiserType === 'live_in_owner') return random.integer(28, 66);
  return random.integer(22, 27) + random.integer(0, 9);
}

export function inventHousehold(share: Share): Household {
  const { random, advertiserType, isStudentLet, bedrooms } = share;
  const livesThere = doesAdvertiserLiveThere(advertiserType);
  const isEmpty = !livesThere && random.chance(0.08);
  const count = isEmpty ? 0 : bedrooms - 1;
  const youngest = inventYoungestAge(share);
  const spread = count > 1 ? random.integer(1, isStudentLet ? 4 : 10) : 0;
  const isDescribed = random.chance(livesThere ? 0.97 : 0.8);
  const genderMix = random.weighted([
    ['female', 3],
    ['male', 2.5],
    ['mixed', (count - 1) * 4],
  ]);
  const hasPreference = livesThere && isDescribed && random.chance(0.25);
  return {
    currentFlatmates: count,
    flatmateAgeMin: isDescribed ? youngest : null,
    flatmateAgeMax: isDescribed ? youngest + spread : null,
    flatmateOccupations: isDescribed ? inventOccupations(share, count) : null,
    genderMix: isDescribed ? genderMix : null,
    genderPreference: hasPreference && genderMix !== 'mixed' ? genderMix : null,
    pets: answerOrSkip(random, livesThere ? 0.25 : 0),
    smokingOk: answerOrSkip(random, 0.12),
  };
}
