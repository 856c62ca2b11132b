import {
  type AdFields,
  type AdvertiserType,
  type Amenity,
  amenitySchema,
  billSchema,
  BLANK_AD_FIELDS,
  getDepositCap,
  needsLandlordRegistration,
  type PropertyType,
  type Rent,
  settleAdFields,
} from '@flatshare/contract';
import { addDays, differenceInCalendarDays, lightFormat } from 'date-fns';
import { answerOrSkip, inventHousehold } from './household.ts';
import type { Random } from './random.ts';
import type { Site } from './sites.ts';

type Context = { random: Random; site: Site; now: Date };
export type Home = AdFields & { advertiserType: AdvertiserType };

const NINE_MONTHS_IN_DAYS = 270;
const SEPTEMBER = 8;

/** The chance of each, in a house and in a flat. */
const AMENITY_CHANCES: Record<Amenity, [number, number]> = {
  living_room: [0.85, 0.72],
  garden: [0.78, 0.12],
  balcony: [0.03, 0.35],
  parking: [0.5, 0.25],
  bike_storage: [0.35, 0.4],
  washing_machine: [0.95, 0.9],
  dishwasher: [0.42, 0.38],
  broadband: [0.9, 0.85],
  desk: [0.55, 0.5],
  step_free: [0.05, 0.25],
};

const ROOM_PRICES = { single: 0.8, double: 1, ensuite: 1.18 };

function inventShape(
  { random, site }: Context,
  {
    isWhole,
    advertiserType,
  }: { isWhole: boolean; advertiserType: AdvertiserType },
): {
  propertyType: PropertyType;
  bedrooms: number;
} {
  const flatChance = site.location.nation === 'scotland' ? 0.55 : 0.25;
  const isFlat = random.chance(
    flatChance + site.urbanity * 0.3 + (isWhole ? 0.12 : 0),
  );
  if (isFlat && isWhole && random.chance(0.2))
    return { propertyType: 'studio', bedrooms: 1 };
  const fewest = isFlat && isWhole ? 1 : 2;
  const spare = advertiserType === 'live_in_owner' ? 1 : isFlat ? 2 : 5;
  const more = Math.min(random.integer(0, spare), random.integer(1, spare));
  return { propertyType: isFlat ? 'flat' : 'house', bedrooms: fewest + more };
}

function inventRent(
  { random, site }: Context,
  { home, isStudentLet }: { home: AdFields; isStudentLet: boolean },
): Rent {
  const size = home.roomSize
    ? ROOM_PRICES[home.roomSize] * (home.billsIncluded ? 1.04 : 0.9)
    : home.propertyType === 'studio'
      ? 1.3
      : 1.1 + 0.52 * (home.bedrooms ?? 1);
  const quality = 0.78 + random.between(0, 0.22) + random.between(0, 0.22);
  const pounds = site.roomRent * size * quality * (home.partWeek ? 0.7 : 1);
  if (random.chance(isStudentLet ? 0.55 : 0.1)) {
    // Multiples of £3 a week come to whole pounds a month.
    return { pence: Math.round(pounds / 13) * 3_00, period: 'week' };
  }
  const step = pounds > 1000 ? 25 : random.pick([5, 10, 25]);
  return { pence: Math.round(pounds / step) * step * 100, period: 'month' };
}

function inventDaysUntilFree(
  { random, now }: Context,
  isStudentLet: boolean,
): number {
  const year = now.getFullYear() + (now.getMonth() >= SEPTEMBER ? 1 : 0);
  const untilTerm = differenceInCalendarDays(new Date(year, SEPTEMBER, 1), now);
  if (isStudentLet && random.chance(0.6)) {
    return untilTerm + random.pick([0, 0, 0, 4, 9, 14]);
  }
  return random.weighted([
    [random.integer(-20, 0), 32],
    [random.integer(1, 45), 43],
    [random.integer(46, NINE_MONTHS_IN_DAYS), 25],
  ]);
}

function inventBands({
  random,
  site,
}: Context): Pick<AdFields, 'epcBand' | 'councilTaxBand'> {
  return {
    epcBand: random.weighted([
      ['A', 1],
      ['B', 12],
      ['C', 44],
      ['D', 30],
      ['E', 8],
      ['pending', 4],
      ['exempt', 1],
    ]),
    councilTaxBand:
      site.location.nation === 'northern_ireland'
        ? 'rates'
        : random.weighted([
            ['A', 20],
            ['B', 25],
            ['C', 25],
            ['D', 16],
            ['E', 8],
            ['F', 3],
            ['pending', 3],
          ]),
  };
}

/** Every answer but the words. */
export function inventHome(context: Context): Home {
  const { random, site, now } = context;
  const { nation, postcode } = site.location;
  const isWhole = random.chance(0.24);
  const isStudentLet = random.chance(site.isNearCampus ? 0.45 : 0.03);
  const advertiserType = random.weighted([
    ['live_out_landlord', 30],
    ['agent', isWhole ? 45 : 14],
    ['flatmate', isWhole ? 0 : 32],
    ['live_in_owner', isWhole || isStudentLet ? 0 : 34 - site.urbanity * 18],
  ]);
  const { propertyType, bedrooms } = inventShape(context, {
    isWhole,
    advertiserType,
  });
  const minStayMonths = random.weighted([
    [1, 30],
    [3, 22],
    [6, 33],
    [12, 15],
  ]);

  const home = settleAdFields({
    ...BLANK_AD_FIELDS,
    ...(!isWhole &&
      inventHousehold({ random, advertiserType, isStudentLet, bedrooms })),
    ...(isWhole && inventBands(context)),
    type: isWhole ? 'whole_property' : 'room',
    postcode,
    landlordRegistration: needsLandlordRegistration({ advertiserType, nation })
      ? 'pending'
      : null,
    billsIncluded: random.chance(isWhole ? 0.12 : 0.62),
    billsCovered: billSchema.options.filter(() =>
      random.chance(isWhole ? 0.05 : 0.22),
    ),
    billsEstimatePcm: random.chance(0.6)
      ? random.integer(7, 16) * (isWhole ? 20_00 : 10_00)
      : null,
    availableFrom: lightFormat(
      addDays(now, inventDaysUntilFree(context, isStudentLet)),
      'yyyy-MM-dd',
    ),
    minStayMonths,
    maxStayMonths: random.chance(0.25) ? minStayMonths * 2 : null,
    partWeek: advertiserType === 'live_in_owner' && random.chance(0.15),
    roomSize: random.weighted([
      ['single', 16],
      ['double', 62],
      ['ensuite', 22],
    ]),
    propertyType,
    bedrooms,
    bathrooms: Math.ceil(bedrooms / random.integer(2, 3)),
    furnishing: random.weighted([
      ['furnished', isWhole ? 5 : 24],
      ['part_furnished', 2],
      ['unfurnished', isWhole ? 3 : 1],
    ]),
    amenities: amenitySchema.options.filter(
      (amenity) =>
        !(amenity === 'living_room' && propertyType === 'studio') &&
        random.chance(
          AMENITY_CHANCES[amenity][propertyType === 'house' ? 0 : 1],
        ),
    ),
    couplesWelcome: answerOrSkip(random, isWhole ? 0.95 : 0.22),
    petsWelcome: answerOrSkip(random, isWhole ? 0.4 : 0.14),
    smokersWelcome: answerOrSkip(random, 0.25),
    studentsWelcome: isStudentLet || answerOrSkip(random, 0.5),
  });
  const rent = inventRent(context, { home, isStudentLet });
  const share = random.weighted([
    [1, 3],
    [0.8, 5],
    [0.5, 2],
    [0, 0.6],
  ]);
  const deposit =
    Math.floor((getDepositCap({ rent, nation }) * share) / 10_00) * 10_00;
  return { ...home, advertiserType, rent, deposit };
}
