import { type AdProblems, findMissingAnswers } from '@flatshare/contract';
import type { FormReading } from './ad-form';

export const AD_STEPS = ['type', 'where', 'rent', 'details', 'photos'] as const;
export type AdStep = (typeof AD_STEPS)[number];

export type QuestionName = keyof AdProblems;

/** In the order that they are asked. */
const STEP_OF_QUESTION: Record<QuestionName, AdStep> = {
  type: 'type',
  propertyType: 'type',
  bedrooms: 'type',
  advertiserType: 'type',
  postcode: 'where',
  landlordRegistration: 'where',
  rent: 'rent',
  deposit: 'rent',
  billsIncluded: 'rent',
  billsCovered: 'rent',
  billsEstimatePcm: 'rent',
  roomSize: 'details',
  bathrooms: 'details',
  furnishing: 'details',
  epcBand: 'details',
  councilTaxBand: 'details',
  amenities: 'details',
  availableFrom: 'details',
  minStayMonths: 'details',
  maxStayMonths: 'details',
  partWeek: 'details',
  currentFlatmates: 'details',
  flatmateOccupations: 'details',
  flatmateAgeMin: 'details',
  flatmateAgeMax: 'details',
  genderMix: 'details',
  pets: 'details',
  smokingOk: 'details',
  householdNotes: 'details',
  couplesWelcome: 'details',
  studentsWelcome: 'details',
  petsWelcome: 'details',
  smokersWelcome: 'details',
  genderPreference: 'details',
  photos: 'photos',
  title: 'photos',
  description: 'photos',
};

export function getStepOf(name: QuestionName): AdStep {
  return STEP_OF_QUESTION[name];
}

export type Gap = { name: QuestionName; step: AdStep; message: string };

export function toGaps(messages: AdProblems): Gap[] {
  return (Object.keys(STEP_OF_QUESTION) as QuestionName[]).flatMap((name) => {
    const message = messages[name];
    return message ? [{ name, step: STEP_OF_QUESTION[name], message }] : [];
  });
}

/** Everything that stands between the form and a live ad, in the order that it is asked. */
export function listGaps({
  reading,
  photoCount,
}: {
  reading: FormReading;
  photoCount: number;
}): Gap[] {
  const missing = findMissingAnswers({
    fields: reading.fields,
    nation: reading.location?.nation ?? null,
    photoCount,
  });
  // It is given, and the next sync will check it.
  if (reading.isPostcodeUnchecked) delete missing.postcode;
  return toGaps({ ...missing, ...reading.problems });
}
