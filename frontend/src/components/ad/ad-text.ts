import {
  type Ad,
  type Amenity,
  type CouncilTaxBand,
  type EpcBand,
  isStayAPreference,
  occupationSchema,
} from '@flatshare/contract';
import { t } from '../../locales';
import type { IconName } from '../ui';

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  living_room: 'sofa-outline',
  garden: 'flower-outline',
  balcony: 'balcony',
  parking: 'car-outline',
  bike_storage: 'bike',
  washing_machine: 'washing-machine',
  dishwasher: 'dishwasher',
  broadband: 'wifi',
  desk: 'desk',
  step_free: 'wheelchair-accessibility',
};

export function describeBand(band: EpcBand | CouncilTaxBand): string {
  const isWord = band === 'pending' || band === 'exempt' || band === 'rates';
  return isWord ? t(`ad.band.${band}`) : band;
}

export type AdFact = { label: string; value: string };

/** What the advertiser left unstated is left out, so that it never reads as "no". */
function keepStated(
  facts: [label: string, value: string | number | false | null][],
): AdFact[] {
  return facts.flatMap(([label, value]) =>
    value ? [{ label, value: String(value) }] : [],
  );
}

export function listPlaceFacts(ad: Ad): AdFact[] {
  const isPreference = isStayAPreference(ad);
  const { roomSize, propertyType, furnishing, maxStayMonths } = ad;
  return keepStated([
    [t('ad.place.roomSize'), roomSize && t(`labels.roomSize.${roomSize}`)],
    [
      t('ad.place.home'),
      propertyType && t(`labels.propertyType.${propertyType}`),
    ],
    [t('ad.place.bedrooms'), ad.bedrooms],
    [t('ad.place.bathrooms'), ad.bathrooms],
    [
      t('ad.place.furnishing'),
      furnishing && t(`labels.furnishing.${furnishing}`),
    ],
    [t('ad.place.days'), ad.partWeek && t('ad.place.partWeek')],
    [
      t(isPreference ? 'ad.place.preferredMinStay' : 'ad.place.minStay'),
      t('ad.months', { count: ad.minStayMonths }),
    ],
    [
      t(isPreference ? 'ad.place.preferredMaxStay' : 'ad.place.maxStay'),
      maxStayMonths
        ? t('ad.months', { count: maxStayMonths })
        : t('ad.place.noLimit'),
    ],
    [t('ad.place.epc'), ad.epcBand && describeBand(ad.epcBand)],
    [
      t(
        ad.nation === 'northern_ireland'
          ? 'ad.place.rates'
          : 'ad.place.councilTax',
      ),
      ad.councilTaxBand && describeBand(ad.councilTaxBand),
    ],
  ]);
}

function describeAgeRange({
  flatmateAgeMin: min,
  flatmateAgeMax: max,
}: Ad): string {
  if (min === null) return max === null ? '' : t('ad.people.ageUpTo', { max });
  if (max === null) return t('ad.people.ageFrom', { min });
  return min === max ? String(min) : t('ad.people.ageRange', { min, max });
}

function describeOccupations({ flatmateOccupations: counts }: Ad): string {
  return occupationSchema.options
    .flatMap((occupation) => {
      const count = counts?.[occupation];
      return count
        ? t(`ad.people.occupationCount.${occupation}`, { count })
        : [];
    })
    .join(', ');
}

export function listPeopleFacts(ad: Ad): AdFact[] {
  const {
    currentFlatmates: count,
    genderMix,
    genderPreference,
    pets,
    smokingOk,
  } = ad;
  return keepStated([
    [
      t('ad.people.flatmates'),
      count !== null && t('ad.people.flatmateCount', { count }),
    ],
    [t('ad.people.ages'), describeAgeRange(ad)],
    [t('ad.people.occupations'), describeOccupations(ad)],
    [t('ad.people.genderMix'), genderMix && t(`labels.genderMix.${genderMix}`)],
    [
      t('ad.people.pets'),
      pets !== null && t(pets ? 'ad.people.hasPets' : 'ad.people.noPets'),
    ],
    [
      t('ad.people.smoking'),
      smokingOk !== null &&
        t(smokingOk ? 'ad.people.smokingOk' : 'ad.people.noSmoking'),
    ],
    [
      t('ad.people.genderPreference'),
      genderPreference && t(`editor.welcome.${genderPreference}`),
    ],
    [t('ad.people.registration'), ad.landlordRegistration],
  ]);
}
