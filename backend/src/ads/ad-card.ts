import type { AdCard } from '@flatshare/contract';
import type { AdCardRow } from '../db/functions/ad-cards.ts';
import { toPhoto } from '../photos/image-urls.ts';

export function toWeeklyRentAsEntered({
  rentPence,
  rentPeriod,
}: Pick<AdCardRow, 'rentPence' | 'rentPeriod'>): number | null {
  return rentPeriod === 'week' ? rentPence : null;
}

export function toAdCard(row: AdCardRow): AdCard {
  return {
    id: row.id,
    status: row.status,
    type: row.type,
    advertiserType: row.advertiserType,
    title: row.title,
    areaName: row.areaName,
    postcodeDistrict: row.postcodeDistrict,
    lat: row.lat,
    lng: row.lng,
    locationPrecision: row.locationPrecision,
    nearestStation:
      row.stationName === null || row.stationMiles === null
        ? null
        : { name: row.stationName, miles: row.stationMiles },
    rentPcm: row.rentPcm,
    rentPw: toWeeklyRentAsEntered(row),
    billsIncluded: row.billsIncluded,
    availableFrom: row.availableFrom,
    partWeek: row.partWeek,
    roomSize: row.roomSize,
    propertyType: row.propertyType,
    bedrooms: row.bedrooms,
    currentFlatmates: row.currentFlatmates,
    flatmateAgeMin: row.flatmateAgeMin,
    flatmateAgeMax: row.flatmateAgeMax,
    flatmateOccupations: row.flatmateOccupations,
    genderMix: row.genderMix,
    pets: row.pets,
    smokingOk: row.smokingOk,
    cover: row.cover && toPhoto(row.cover),
    photoCount: row.photoCount,
    publishedAt: row.publishedAt,
    earlyAccessUntil: row.earlyAccessUntil,
    boostedUntil: row.boostedUntil,
    isSample: row.isSample,
  };
}
