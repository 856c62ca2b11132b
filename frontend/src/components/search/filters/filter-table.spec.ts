import { type Criteria, criteriaSchema } from '@flatshare/contract';
import * as fc from 'fast-check';
import { tidyCriteria } from '../../../stores/search';
import { buildArea } from '../../../testing/search-builders';
import { describeAlternative } from '../alternative-text';
import {
  isSameCriteria,
  parseLinkParams,
  toLinkParams,
  toLinkQuery,
} from '../search-link';
import { countBands, toggleBand } from './bands';
import { ALL_FILTERS, listChips, withoutClashes } from './filter-table';
import { moveLimit, readLimits } from './rent-limits';
import { getSuitsMePatch, isSuited } from './suits-me';

const EVERY_FILTER: Required<Omit<Criteria, 'areas' | 'bbox' | 'polygon'>> = {
  type: 'room',
  rentMin: 400_00,
  rentMax: 650_00,
  billsIncluded: true,
  moveIn: '2099-09-01',
  moveInWindowDays: 14,
  stayMonths: 12,
  partWeek: 'include',
  roomSizes: ['double', 'ensuite'],
  bedroomsMin: 2,
  bedroomsMax: 3,
  propertyTypes: ['house'],
  furnishings: ['furnished'],
  amenities: ['garden', 'desk'],
  advertiserTypes: ['flatmate'],
  nearStation: true,
  keywords: '100% tŷ & "piano"',
  canContactNow: true,
  flatmatesMin: 0,
  flatmatesMax: 0,
  flatmateAgeMin: 25,
  flatmateAgeMax: 34,
  flatmateOccupations: ['student'],
  genderMixes: ['mixed'],
  noPets: true,
  noSmoking: true,
  welcomes: ['couples'],
};

describe('the table', () => {
  it('has one control for each criterion but the place', () => {
    const keys = ALL_FILTERS.flatMap((filter) => filter.keys);
    expect([...keys, 'areas', 'bbox', 'polygon'].sort()).toEqual(
      Object.keys(criteriaSchema.shape).sort(),
    );
  });

  it('gives every filter a chip that removes it and no other', () => {
    let criteria: Criteria = EVERY_FILTER;
    let labels = listChips({ criteria, rentPeriod: 'month' }).map(
      ({ label }) => label,
    );
    expect(labels.join()).not.toContain('missing');

    while (labels.length > 0) {
      const [chip] = listChips({ criteria, rentPeriod: 'month' });
      criteria = tidyCriteria({ ...criteria, ...chip?.removal });
      labels = labels.slice(1);
      expect(
        listChips({ criteria, rentPeriod: 'month' }).map(({ label }) => label),
      ).toEqual(labels);
    }
    expect(criteria).toEqual({});
  });

  it('drops the filters that a chosen type cannot meet', () => {
    const before: Criteria = {
      roomSizes: ['double'],
      noPets: true,
      welcomes: ['pets'],
    };
    expect(
      tidyCriteria({
        ...before,
        ...withoutClashes({ type: 'whole_property' }),
      }),
    ).toEqual({
      type: 'whole_property',
      welcomes: ['pets'],
    });
  });
});

describe('a link', () => {
  it('restores any mix of filters, with the place, sort and view', async () => {
    const areas = [
      buildArea({ label: 'King’s Cross & St Pancras, 100%', radiusMiles: 0.5 }),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.subarray(Object.entries(EVERY_FILTER)),
        async (entries) => {
          const criteria = { areas, ...Object.fromEntries(entries) };
          const search = { criteria, sort: 'price_asc', view: 'map' } as const;
          const query = new URLSearchParams(toLinkQuery(toLinkParams(search)));
          expect(parseLinkParams(Object.fromEntries(query))).toEqual(search);
        },
      ),
      { seed: 1 },
    );
  });

  it.each([{ areas: '[{' }, { rentMin: '5', rentMax: '4' }, { sort: 'best' }])(
    'refuses %j',
    (params) => {
      expect(parseLinkParams(params)).toBeUndefined();
    },
  );

  it('knows a search whatever the order of its fields', () => {
    const { label, bbox, radiusMiles } = buildArea();
    const one: Criteria = {
      type: 'room',
      areas: [{ label, bbox, radiusMiles }],
    };
    const other: Criteria = {
      areas: [{ radiusMiles, bbox, label }],
      noPets: false,
      type: 'room',
    };
    expect(isSameCriteria(one, other)).toBe(true);
    expect(isSameCriteria(one, { ...other, noPets: true })).toBe(false);
  });
});

it.each([
  [{}, 1, { min: 2, max: 2 }],
  [{ min: 2, max: 2 }, 1, {}],
  [{ min: 2, max: 2 }, 4, { min: 2 }],
  [{ min: 2 }, 4, { min: 2, max: 4 }],
  [{ min: 1, max: 3 }, 0, { min: 2, max: 3 }],
  [{ min: 1, max: 3 }, 1, { min: 2, max: 2 }],
])(
  'turns the range %j, on a tap of band %d, into %j',
  (range, tapped, result) => {
    expect(
      toggleBand({ bands: countBands({ from: 1, to: 5 }), range, tapped }),
    ).toEqual(result);
  },
);

describe('rent limits', () => {
  it.each([
    ['£1,250.50', 'month', 1250_50],
    ['150', 'week', 650_00],
    ['150pw', 'month', 650_00],
    ['700 pcm', 'week', 700_00],
  ] as const)('reads "%s" typed by the %s', (rentMax, period, pcm) => {
    expect(
      readLimits({ typed: { rentMax }, limits: {}, period }).limits,
    ).toEqual({ rentMax: pcm });
  });

  it.each(['65o', '1.250,50', '-5', '399.99', '999999pw'])(
    'sets no maximum from "%s", and says why',
    (rentMax) => {
      const { limits, problems } = readLimits({
        typed: { rentMax },
        limits: { rentMin: 400_00, rentMax: 650_00 },
        period: 'month',
      });
      expect(limits).toEqual({ rentMin: 400_00 });
      expect(problems).toEqual({ rentMax: expect.any(String) });
    },
  );

  it.each([
    ['rentMax', 23.2, 'month', { rentMin: 400_00, rentMax: 575_00 }],
    ['rentMax', 23, 'week', { rentMin: 400_00, rentMax: 576_33 }],
    ['rentMax', 41, 'month', { rentMin: 400_00 }],
    ['rentMax', 16, 'month', { rentMin: 400_00, rentMax: 650_00 }],
    ['rentMin', -1, 'month', { rentMax: 650_00 }],
  ] as const)('drags %s to bar %d, by the %s', (limit, stop, period, moved) => {
    const histogram = { stepPence: 25_00, counts: Array<number>(40).fill(1) };
    const limits = { rentMin: 400_00, rentMax: 650_00 };
    expect(moveLimit({ histogram, limits, limit, stop, period })).toEqual(
      moved,
    );
  });
});

it('switches "Suits me" on and off, and keeps a welcome that it did not set', () => {
  const seeker = {
    ageBand: '18-24',
    occupation: 'student',
    smoker: true,
  } as const;
  function toggle(criteria: Criteria, isOn: boolean): Criteria {
    return tidyCriteria({
      ...criteria,
      ...getSuitsMePatch({ criteria, seeker, isOn }),
    });
  }
  const on = toggle({ welcomes: ['pets'], noSmoking: true }, true);

  expect(on).toEqual({
    flatmateAgeMin: 18,
    flatmateAgeMax: 24,
    welcomes: ['pets', 'students', 'smokers'],
  });
  expect(isSuited({ criteria: on, seeker })).toBe(true);
  expect(isSuited({ criteria: { ...on, flatmateAgeMax: 34 }, seeker })).toBe(
    false,
  );
  expect(toggle(on, false)).toEqual({ welcomes: ['pets'] });
});

it.each<[Criteria, string]>([
  [{ rentMax: 550_00 }, 'Up to £550 pcm'],
  [{ amenities: ['desk'] }, 'Drop “Garden”'],
  [
    { areas: [buildArea({ radiusMiles: 2 })], rentMax: undefined },
    'Headingley + 2 mi · Drop “Up to £500 pcm”',
  ],
])('words the alternative %j as "%s"', (change, text) => {
  const criteria: Criteria = {
    areas: [buildArea()],
    rentMax: 500_00,
    amenities: ['garden', 'desk'],
  };
  const alternative = {
    changed: [],
    criteria: { ...criteria, ...change },
    total: 1,
  };
  expect(
    describeAlternative({ alternative, criteria, rentPeriod: 'month' }),
  ).toBe(text);
});
