import {
  MAX_OFFSET_METRES,
  METRES_PER_MILE,
  milesBetween,
} from '@flatshare/contract';
import { expect, it } from '@jest/globals';
import { PlacesService } from '../places/places.service.ts';
import { loadPostcodeTable } from '../places/tables/postcode-table.ts';
import { startTestApp } from '../testing/test-app.ts';

it('places ads at 1,000 postcodes from Scilly to Shetland within 200 m, and never on the spot', async () => {
  const table = loadPostcodeTable();
  const step = Math.floor(table.size / 998);
  const locations = [
    table.find('TR21 0LP'),
    table.find('ZE1 0AA'),
    ...Array.from({ length: 998 }, (_, index) => table.at(index * step)),
  ].filter((location) => location !== undefined);
  expect(locations).toHaveLength(1000);

  const app = await startTestApp();
  const offsets = locations.map((location) => {
    const { postcode } = location;
    const shown = app
      .get(PlacesService)
      .locateAd({ ownerId: 'owner', postcode });
    return shown ? milesBetween(location, shown) * METRES_PER_MILE : NaN;
  });
  await app.close();

  expect(Math.min(...offsets)).toBeGreaterThan(0);
  expect(Math.max(...offsets)).toBeGreaterThan(190);
  expect(Math.max(...offsets)).toBeLessThanOrEqual(MAX_OFFSET_METRES);
});
