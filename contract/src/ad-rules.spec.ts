import { describe, expect, it } from '@jest/globals';
import { type AdFields, BLANK_AD_FIELDS } from './ad-fields.ts';
import {
  findAdProblems,
  findMissingAnswers,
  isStayAPreference,
  settleAdFields,
} from './ad-rules.ts';
import type { Nation } from './places.ts';

function fieldsWith(overrides: Partial<AdFields>): AdFields {
  return { ...BLANK_AD_FIELDS, ...overrides };
}

type Case = [answers: Partial<AdFields>, nation: Nation];

describe('findAdProblems', () => {
  it.each<[keyof AdFields, accepted: Case, refused: Case]>([
    [
      'maxStayMonths',
      [{ minStayMonths: 6, maxStayMonths: 6 }, 'wales'],
      [{ minStayMonths: 6, maxStayMonths: 5 }, 'wales'],
    ],
    [
      'flatmateAgeMax',
      [{ flatmateAgeMin: 30, flatmateAgeMax: 30 }, 'wales'],
      [{ flatmateAgeMin: 30, flatmateAgeMax: 29 }, 'wales'],
    ],
    [
      'flatmateOccupations',
      [
        {
          currentFlatmates: 3,
          flatmateOccupations: { student: 2, professional: 1, other: 0 },
        },
        'wales',
      ],
      [
        {
          currentFlatmates: 2,
          flatmateOccupations: { student: 2, professional: 1, other: 0 },
        },
        'wales',
      ],
    ],
    [
      'genderPreference',
      [{ genderPreference: 'female', advertiserType: 'flatmate' }, 'wales'],
      [{ genderPreference: 'female', advertiserType: 'agent' }, 'wales'],
    ],
    [
      'genderPreference',
      [{ genderPreference: 'male', advertiserType: 'live_in_owner' }, 'wales'],
      [
        {
          genderPreference: 'male',
          advertiserType: 'live_in_owner',
          type: 'whole_property',
        },
        'wales',
      ],
    ],
    [
      'councilTaxBand',
      [{ councilTaxBand: 'I' }, 'wales'],
      [{ councilTaxBand: 'I' }, 'england'],
    ],
    [
      'councilTaxBand',
      [{ councilTaxBand: 'rates' }, 'northern_ireland'],
      [{ councilTaxBand: 'C' }, 'northern_ireland'],
    ],
    [
      'landlordRegistration',
      [{ advertiserType: 'agent', landlordRegistration: 'n/a' }, 'england'],
      [{ advertiserType: 'agent', landlordRegistration: 'n/a' }, 'scotland'],
    ],
    [
      'householdNotes',
      [{ householdNotes: 'DSS welcome' }, 'england'],
      [{ householdNotes: 'No DSS' }, 'england'],
    ],
  ])('draws the line for %s', (name, accepted, refused) => {
    function listProblems([answers, nation]: Case): string[] {
      return Object.keys(
        findAdProblems({ fields: fieldsWith(answers), nation }),
      );
    }
    expect(listProblems(accepted)).toEqual([]);
    expect(listProblems(refused)).toEqual([name]);
  });

  it.each([
    '123456/260/12345',
    '1234567-260-01011',
    'LRN 98765 230 1234',
    'Pending',
    'registration pending',
  ])('takes “%s” as a Scottish registration', (landlordRegistration) => {
    const fields = fieldsWith({
      advertiserType: 'agent',
      landlordRegistration,
    });
    expect(findAdProblems({ fields, nation: 'scotland' })).toEqual({});
  });
});

describe('findMissingAnswers', () => {
  function listMissing([answers, nation]: Case): string[] {
    const fields = fieldsWith(answers);
    return Object.keys(findMissingAnswers({ fields, nation, photoCount: 1 }));
  }

  it('counts nought and no as answers', () => {
    const answers = { deposit: 0, billsIncluded: false, currentFlatmates: 0 };
    expect(listMissing([answers, 'england'])).toEqual([
      'postcode',
      'rent',
      'availableFrom',
      'title',
      'description',
    ]);
  });

  it('asks a whole property about itself and not about flatmates', () => {
    const missing = listMissing([{ type: 'whole_property' }, 'england']);
    expect(missing).toEqual(
      expect.arrayContaining([
        'propertyType',
        'bedrooms',
        'epcBand',
        'councilTaxBand',
      ]),
    );
    expect(missing).not.toContain('currentFlatmates');
  });

  it.each([
    ['live_out_landlord', 'scotland', true],
    ['agent', 'scotland', true],
    ['live_in_owner', 'scotland', false],
    [null, 'scotland', false],
    ['agent', 'england', false],
  ] as const)(
    '%s in %s must be registered: %s',
    (advertiserType, nation, isNeeded) => {
      const missing = listMissing([{ advertiserType }, nation]);
      expect(missing.includes('landlordRegistration')).toBe(isNeeded);
    },
  );
});

describe('settleAdFields', () => {
  it('drops the room and household of a whole property, and gives a studio one bedroom', () => {
    const studio = { type: 'whole_property', propertyType: 'studio' } as const;
    expect(
      settleAdFields(
        fieldsWith({
          ...studio,
          bedrooms: 3,
          roomSize: 'double',
          currentFlatmates: 2,
          genderMix: 'mixed',
        }),
      ),
    ).toEqual(fieldsWith({ ...studio, bedrooms: 1 }));
  });

  it('keeps the list of bills only when some are left out', () => {
    const some: Partial<AdFields> = {
      billsCovered: ['water'],
      billsEstimatePcm: 80_00,
    };
    expect(
      settleAdFields(fieldsWith({ ...some, billsIncluded: false })),
    ).toMatchObject(some);
    expect(
      settleAdFields(fieldsWith({ ...some, billsIncluded: true })),
    ).toEqual(fieldsWith({ billsIncluded: true }));
  });
});

describe('isStayAPreference', () => {
  it.each([
    ['whole_property', null, 'england', true],
    ['room', 'agent', 'scotland', true],
    ['room', 'live_in_owner', 'england', false],
    ['whole_property', 'agent', 'wales', false],
  ] as const)(
    '%s from %s in %s: %s',
    (type, advertiserType, nation, expected) => {
      expect(isStayAPreference({ type, advertiserType, nation })).toBe(
        expected,
      );
    },
  );
});
