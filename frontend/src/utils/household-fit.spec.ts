import { BLANK_AD_FIELDS, type AdFields } from '@flatshare/contract';
import { findHouseholdFit } from './household-fit';

const STUDENT = {
  ageBand: '25-34',
  occupation: 'student',
  smoker: false,
} as const;

function listKinds(ad: Partial<AdFields>, smoker = false): string[] {
  return findHouseholdFit({
    ad: { ...BLANK_AD_FIELDS, ...ad },
    viewer: { ...STUDENT, smoker },
  }).map((point) => point.kind);
}

describe('how a household fits', () => {
  it('says nothing of what is unstated', () => {
    expect(listKinds({})).toEqual([]);
    expect(listKinds({}, true)).toEqual([]);
  });

  it.each([
    [18, 24, 'flatmatesYounger'],
    [18, 25, 'ageInRange'],
    [34, 40, 'ageInRange'],
    [35, 40, 'flatmatesOlder'],
  ])('compares ages %i to %i with 25-34', (min, max, kind) => {
    expect(listKinds({ flatmateAgeMin: min, flatmateAgeMax: max })).toEqual([
      kind,
    ]);
  });

  it('puts who is welcome before who lives there', () => {
    const flatmateOccupations = { student: 2, professional: 0, other: 0 };
    expect(listKinds({ flatmateOccupations })).toEqual(['withStudents']);
    expect(listKinds({ flatmateOccupations, studentsWelcome: false })).toEqual([
      'studentsUnwelcome',
    ]);
  });

  it('tells a smoker of the welcome and a non-smoker of the home', () => {
    const ad = { smokingOk: false, smokersWelcome: true };
    expect(listKinds(ad, true)).toEqual(['smokersWelcome']);
    expect(listKinds(ad, false)).toEqual(['smokeFree']);
  });
});
