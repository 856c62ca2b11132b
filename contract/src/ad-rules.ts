import {
  BLANK_AD_FIELDS,
  type AdFields,
  type AdvertiserType,
  type CouncilTaxBand,
  councilTaxBandSchema,
} from './ad-fields.ts';
import { findRefusedWording } from './ad-wording.ts';
import type { Ad, AdCopyRequest } from './ads.ts';
import { formatPounds, getDepositCap } from './money.ts';
import type { Nation } from './places.ts';

export type AdProblems = Partial<Record<keyof AdFields | 'photos', string>>;

type AdInNation = { fields: AdFields; nation: Nation | null };

export function doesAdvertiserLiveThere(
  advertiserType: AdvertiserType | null,
): boolean {
  return advertiserType === 'live_in_owner' || advertiserType === 'flatmate';
}

function isLetFromOutside(advertiserType: AdvertiserType | null): boolean {
  return advertiserType === 'live_out_landlord' || advertiserType === 'agent';
}

export function needsLandlordRegistration({
  advertiserType,
  nation,
}: {
  advertiserType: AdvertiserType | null;
  nation: Nation | null;
}): boolean {
  return nation === 'scotland' && isLetFromOutside(advertiserType);
}

/** Numbers look like 123456/260/12345, but councils and agents write them in many ways. */
function isPlausibleRegistration(typed: string): boolean {
  const digitCount = typed.replace(/\D/g, '').length;
  return digitCount >= 5 || /\bpending\b/i.test(typed);
}

/** Ordinary tenancies in England and Scotland have no fixed term, so a stay there is only a wish. */
export function isStayAPreference({
  type,
  advertiserType,
  nation,
}: Pick<AdFields, 'type' | 'advertiserType'> & {
  nation: Nation | null;
}): boolean {
  const isTenancy =
    type === 'whole_property' || isLetFromOutside(advertiserType);
  return isTenancy && (nation === 'england' || nation === 'scotland');
}

export function listCouncilTaxBands(nation: Nation | null): CouncilTaxBand[] {
  if (nation === 'northern_ireland') return ['rates', 'pending', 'exempt'];
  return councilTaxBandSchema.options.filter(
    (band) => band !== 'rates' && (band !== 'I' || nation === 'wales'),
  );
}

function blank(names: (keyof AdFields)[]): Partial<AdFields> {
  return Object.fromEntries(names.map((name) => [name, BLANK_AD_FIELDS[name]]));
}

/** Clears the answers that other answers make meaningless, such as the room size of a whole flat. */
export function settleAdFields(fields: AdFields): AdFields {
  const isWhole = fields.type === 'whole_property';
  return {
    ...fields,
    ...(isWhole &&
      blank([
        'roomSize',
        'currentFlatmates',
        'pets',
        'smokingOk',
        'householdNotes',
      ])),
    ...((isWhole || fields.currentFlatmates === 0) &&
      blank([
        'flatmateAgeMin',
        'flatmateAgeMax',
        'flatmateOccupations',
        'genderMix',
      ])),
    ...(fields.billsIncluded && blank(['billsCovered', 'billsEstimatePcm'])),
    ...(fields.propertyType === 'studio' && { bedrooms: 1 }),
  };
}

type CopyPurpose = AdCopyRequest['purpose'];

export function canCopyAd({
  ad,
  purpose,
}: {
  ad: Pick<Ad, 'type' | 'status'>;
  purpose: CopyPurpose;
}): boolean {
  if (purpose === 'relist') return ad.status === 'let';
  return ad.type === 'room' && ad.status !== 'removed';
}

export function copyAdFields({
  fields,
  purpose,
}: {
  fields: AdFields;
  purpose: CopyPurpose;
}): AdFields {
  if (purpose === 'relist') return fields;
  return {
    ...fields,
    ...blank([
      'title',
      'rent',
      'deposit',
      'roomSize',
      'availableFrom',
      'partWeek',
    ]),
  };
}

/** What is wrong with the answers given so far. A draft must have none of these either. */
export function findAdProblems({ fields, nation }: AdInNation): AdProblems {
  const problems: AdProblems = {};
  const { rent, deposit, flatmateAgeMin, flatmateAgeMax, flatmateOccupations } =
    fields;

  const cap = rent && getDepositCap({ rent, nation });
  if (cap !== null && deposit !== null && deposit > cap) {
    const rule =
      nation === 'northern_ireland'
        ? "one month's rent in Northern Ireland"
        : "five weeks' rent";
    problems.deposit = `The deposit can be at most ${formatPounds(cap)}, which is ${rule}.`;
  }
  if (
    fields.maxStayMonths !== null &&
    fields.maxStayMonths < fields.minStayMonths
  ) {
    problems.maxStayMonths =
      'The longest stay cannot be less than the shortest.';
  }
  if (
    flatmateAgeMin !== null &&
    flatmateAgeMax !== null &&
    flatmateAgeMax < flatmateAgeMin
  ) {
    problems.flatmateAgeMax = 'The oldest cannot be younger than the youngest.';
  }
  const described = Object.values(flatmateOccupations ?? {}).reduce(
    (sum: number, count) => sum + Number(count),
    0,
  );
  if (fields.currentFlatmates !== null && described > fields.currentFlatmates) {
    problems.flatmateOccupations = `That adds up to ${described}, more than the number who live there.`;
  }
  if (
    fields.genderPreference &&
    (fields.type !== 'room' || !doesAdvertiserLiveThere(fields.advertiserType))
  ) {
    problems.genderPreference =
      'Only someone who will share the home can state a gender preference.';
  }
  if (
    nation &&
    fields.councilTaxBand &&
    !listCouncilTaxBands(nation).includes(fields.councilTaxBand)
  ) {
    problems.councilTaxBand =
      'That band does not exist where this property is.';
  }
  if (
    fields.landlordRegistration !== null &&
    needsLandlordRegistration({
      advertiserType: fields.advertiserType,
      nation,
    }) &&
    !isPlausibleRegistration(fields.landlordRegistration)
  ) {
    problems.landlordRegistration =
      'Give the number, such as 123456/260/12345, or “pending”.';
  }
  for (const name of ['title', 'description', 'householdNotes'] as const) {
    const reason = findRefusedWording(fields[name] ?? '');
    if (reason) problems[name] = reason;
  }
  return problems;
}

const NEEDED_BY_ALL: AdProblems = {
  postcode: 'Add the postcode.',
  rent: 'Add the rent.',
  deposit: 'Add the deposit, or 0 if there is none.',
  billsIncluded: 'Say whether bills are included.',
  availableFrom: 'Say when it is available.',
  title: 'Add a title.',
  description: 'Add a description.',
};

const NEEDED_BY_TYPE: Record<AdFields['type'], AdProblems> = {
  room: { currentFlatmates: 'Say how many people live there.' },
  whole_property: {
    propertyType: 'Choose the type of property.',
    bedrooms: 'Say how many bedrooms it has.',
    epcBand: 'Give the EPC band, or say that it is pending or exempt.',
    councilTaxBand:
      'Give the council tax band, or say that it is pending or exempt.',
  },
};

/** What an ad still lacks before it can be live. */
export function findMissingAnswers({
  fields,
  nation,
  photoCount,
}: AdInNation & { photoCount: number }): AdProblems {
  const needed = { ...NEEDED_BY_ALL, ...NEEDED_BY_TYPE[fields.type] };
  if (
    needsLandlordRegistration({ advertiserType: fields.advertiserType, nation })
  ) {
    needed.landlordRegistration =
      'Scottish ads need the landlord registration number, or “pending”.';
  }
  const missing: AdProblems = Object.fromEntries(
    Object.entries(needed).filter(
      ([name]) => fields[name as keyof AdFields] === null,
    ),
  );
  if (photoCount === 0) missing.photos = 'Add at least one photo.';
  return missing;
}
