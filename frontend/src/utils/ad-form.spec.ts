import { adFieldsSchema, findAdProblems } from '@flatshare/contract';
import * as fc from 'fast-check';
import { buildDraft, HEADINGLEY, ROOM_FIELDS } from '../testing/draft-builders';
import {
  type AdForm,
  type FormReading,
  readAdForm,
  toTypedMoney,
} from './ad-form';
import { listGaps } from './ad-steps';

function read(form: Partial<AdForm>, nation = HEADINGLEY.nation): FormReading {
  return readAdForm(buildDraft({ form, location: { ...HEADINGLEY, nation } }));
}

describe('reading the ad form', () => {
  it('gives back the fields that the form was made from', () => {
    expect(read({})).toMatchObject({ fields: ROOM_FIELDS, problems: {} });
  });

  it.each([
    ['£1,250.50', 'month', { pence: 1250_50, period: 'month' }],
    ['150', 'week', { pence: 150_00, period: 'week' }],
    ['150pw', 'month', { pence: 150_00, period: 'week' }],
    ['1250 pcm', 'week', { pence: 1250_00, period: 'month' }],
  ] as const)('reads a rent of %s per %s', (rent, rentPeriod, expected) => {
    expect(read({ rent, rentPeriod }).fields.rent).toEqual(expected);
  });

  it.each([
    ['1.250,50', 'full stop'],
    ['65o', 'not a digit'],
    ['-5', 'negative'],
    ['99.99', '£100'],
  ])('names the cause for a rent of %s, and sends no amount', (rent, cause) => {
    const { fields, problems } = read({ rent });
    expect(fields.rent).toBeNull();
    expect(problems.rent).toContain(cause);
  });

  it('holds the deposit to the cap of the nation', () => {
    const weekly = { rent: '100', rentPeriod: 'week' } as const;
    expect(read({ ...weekly, deposit: '500' }).fields.deposit).toBe(500_00);
    expect(read({ ...weekly, deposit: '500.01' }).problems.deposit).toContain(
      '£500',
    );
    expect(read({ rent: '600' }).problems).toEqual({});
    expect(
      read({ rent: '600' }, 'northern_ireland').problems.deposit,
    ).toContain('£600');
  });

  it('turns a weekly estimate of the bills into a monthly one', () => {
    const { fields } = read({ billsIncluded: false, billsEstimatePcm: '15pw' });
    expect(fields.billsEstimatePcm).toBe(65_00);
  });

  it('keeps refused wording away from the server', () => {
    const { fields, problems } = read({ title: 'Nice room, no DSS' });
    expect(fields.title).toBeNull();
    expect(problems.title).toContain('unlawful');
  });

  it('ignores answers, valid or not, to questions that are no longer asked', () => {
    const { fields, problems, unasked } = read({
      type: 'whole_property',
      roomSize: 'double',
      flatmateAgeMin: 'abc',
      genderPreference: 'female',
    });
    expect(problems).toEqual({});
    expect(fields).toMatchObject({ roomSize: null, genderPreference: null });
    expect(unasked).toContain('currentFlatmates');
    expect(unasked).not.toContain('epcBand');
  });

  it('asks for a registration only from those who let from outside in Scotland', () => {
    const question = 'landlordRegistration';
    expect(read({ advertiserType: 'agent' }, 'scotland').unasked).not.toContain(
      question,
    );
    expect(read({ advertiserType: 'agent' }, 'wales').unasked).toContain(
      question,
    );
    expect(read({ advertiserType: 'flatmate' }, 'scotland').unasked).toContain(
      question,
    );
  });

  it('tells an unchecked postcode from one that was not found', () => {
    const form = { postcode: 'ZZ9 9ZZ' };
    const unchecked = readAdForm(buildDraft({ form }));
    expect(unchecked.isPostcodeUnchecked).toBe(true);
    expect(unchecked.fields.postcode).toBeNull();
    expect(listGaps({ reading: unchecked, photoCount: 1 })).toEqual([]);

    const lookup = { typed: 'ZZ9 9ZZ', location: null };
    expect(readAdForm(buildDraft({ form, lookup })).problems).toEqual({
      postcode: "We couldn't find that postcode.",
    });
  });

  it('lists gaps in the order they are asked, with the cause of an invalid answer', () => {
    const reading = read({ title: 'Room', rent: '', currentFlatmates: null });
    expect(listGaps({ reading, photoCount: 0 })).toMatchObject([
      { name: 'rent', step: 'rent' },
      { name: 'currentFlatmates', step: 'details' },
      { name: 'photos', step: 'photos' },
      { name: 'title', message: 'Write at least 10 characters.' },
    ]);
  });

  it('yields fields that the server accepts, whatever is typed', async () => {
    const typed = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.nat(2000).map(String),
    );
    const forms = fc.record({
      title: typed,
      householdNotes: typed,
      rent: typed,
      deposit: typed,
      flatmateAgeMin: typed,
      flatmateAgeMax: typed,
      minStayMonths: fc.integer({ min: 1, max: 24 }),
      maxStayMonths: fc.integer({ min: 1, max: 24 }),
    });
    await fc.assert(
      fc.property(forms, (form) => {
        const { fields } = read(form);
        expect(adFieldsSchema.parse(fields)).toEqual(fields);
        expect(findAdProblems({ fields, nation: 'england' })).toEqual({});
      }),
      { seed: 1 },
    );
  });

  it('reads back every rent that it writes', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 100_00, max: 10_000_00 }), (pence) => {
        expect(read({ rent: toTypedMoney(pence) }).fields.rent?.pence).toBe(
          pence,
        );
      }),
      { seed: 1 },
    );
  });
});
