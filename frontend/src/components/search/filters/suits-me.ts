import {
  AGE_BAND_YEARS,
  type Criteria,
  type Profile,
  type Welcome,
} from '@flatshare/contract';
import { unset } from './filter';

export type Seeker = Pick<Profile, 'ageBand' | 'occupation' | 'smoker'>;

function getOwnCriteria({ ageBand, occupation, smoker }: Seeker): Criteria {
  const criteria: Criteria = {};
  if (ageBand) {
    const { min, max } = AGE_BAND_YEARS[ageBand];
    criteria.flatmateAgeMin = min;
    criteria.flatmateAgeMax = ageBand === '55+' ? undefined : max;
  }
  if (occupation === 'professional') {
    criteria.flatmateOccupations = ['professional'];
  }
  if (smoker !== null) criteria.noSmoking = smoker ? undefined : true;
  return criteria;
}

function getOwnWelcomes({ occupation, smoker }: Seeker): Welcome[] {
  const welcomes: Welcome[] = [];
  if (occupation === 'student') welcomes.push('students');
  if (smoker) welcomes.push('smokers');
  return welcomes;
}

export function isSuited({
  criteria,
  seeker,
}: {
  criteria: Criteria;
  seeker: Seeker;
}): boolean {
  return (
    getOwnWelcomes(seeker).every((who) => criteria.welcomes?.includes(who)) &&
    Object.entries(getOwnCriteria(seeker)).every(
      ([key, value]) =>
        String(criteria[key as keyof Criteria]) === String(value),
    )
  );
}

/** Switches the profile's filters on or off, and keeps welcomes that a profile cannot know, such as pets. */
export function getSuitsMePatch({
  criteria,
  seeker,
  isOn,
}: {
  criteria: Criteria;
  seeker: Seeker;
  isOn: boolean;
}): Criteria {
  const own = getOwnCriteria(seeker);
  const ownWelcomes = getOwnWelcomes(seeker);
  const otherWelcomes = (criteria.welcomes ?? []).filter(
    (who) => !ownWelcomes.includes(who),
  );
  if (isOn) return { ...own, welcomes: [...otherWelcomes, ...ownWelcomes] };
  return {
    ...unset(Object.keys(own) as (keyof Criteria)[]),
    welcomes: otherWelcomes,
  };
}
