import {
  AGE_BAND_YEARS,
  type AdFields,
  type PublicProfile,
} from '@flatshare/contract';

type FitPoint = {
  kind:
    | 'ageInRange'
    | 'flatmatesOlder'
    | 'flatmatesYounger'
    | 'withStudents'
    | 'withProfessionals'
    | 'studentsWelcome'
    | 'studentsUnwelcome'
    | 'smokeFree'
    | 'smokingHome'
    | 'smokersWelcome'
    | 'smokersUnwelcome';
  isMatch: boolean;
};

type Pairing = {
  ad: Pick<
    AdFields,
    | 'flatmateAgeMin'
    | 'flatmateAgeMax'
    | 'flatmateOccupations'
    | 'smokingOk'
    | 'smokersWelcome'
    | 'studentsWelcome'
  >;
  viewer: Pick<PublicProfile, 'ageBand' | 'occupation' | 'smoker'>;
};

function compareAges({ ad, viewer }: Pairing): FitPoint | undefined {
  if (!viewer.ageBand) return undefined;
  const { min, max } = AGE_BAND_YEARS[viewer.ageBand];
  const { flatmateAgeMin: youngest, flatmateAgeMax: oldest } = ad;
  if (youngest !== null && youngest > max) {
    return { kind: 'flatmatesOlder', isMatch: false };
  }
  if (oldest !== null && oldest < min) {
    return { kind: 'flatmatesYounger', isMatch: false };
  }
  if (youngest === null || oldest === null) return undefined;
  return { kind: 'ageInRange', isMatch: true };
}

function compareOccupations({ ad, viewer }: Pairing): FitPoint | undefined {
  const counts = ad.flatmateOccupations;
  if (viewer.occupation === 'professional' && counts?.professional) {
    return { kind: 'withProfessionals', isMatch: true };
  }
  if (viewer.occupation !== 'student') return undefined;
  if (ad.studentsWelcome === false) {
    return { kind: 'studentsUnwelcome', isMatch: false };
  }
  if (counts?.student) return { kind: 'withStudents', isMatch: true };
  if (ad.studentsWelcome) return { kind: 'studentsWelcome', isMatch: true };
  return undefined;
}

function compareSmoking({ ad, viewer }: Pairing): FitPoint | undefined {
  if (viewer.smoker === true && ad.smokersWelcome !== null) {
    const kind = ad.smokersWelcome ? 'smokersWelcome' : 'smokersUnwelcome';
    return { kind, isMatch: ad.smokersWelcome };
  }
  if (viewer.smoker === false && ad.smokingOk !== null) {
    const kind = ad.smokingOk ? 'smokingHome' : 'smokeFree';
    return { kind, isMatch: !ad.smokingOk };
  }
  return undefined;
}

/** How a household suits the viewer's profile. What either side left unstated says nothing. */
export function findHouseholdFit(pairing: Pairing): FitPoint[] {
  return [compareAges, compareOccupations, compareSmoking].flatMap(
    (compare) => compare(pairing) ?? [],
  );
}
