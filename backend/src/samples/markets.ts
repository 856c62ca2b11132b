import { milesBetween, type Point } from '@flatshare/contract';

/** Name, latitude, longitude, miles that the city reaches, and pounds a month for a central double room. */
type MarketRow = [string, number, number, number, number];

// Rough figures, good enough to make the samples believable and no more.
const MARKET_ROWS: MarketRow[] = [
  ['London', 51.51, -0.125, 13, 1150],
  ['Aberdeen', 57.15, -2.1, 3, 500],
  ['Bath', 51.38, -2.36, 2.5, 780],
  ['Belfast', 54.59, -5.93, 3.5, 560],
  ['Birmingham', 52.475, -1.9, 5.5, 600],
  ['Bournemouth', 50.73, -1.87, 4, 670],
  ['Brighton', 50.83, -0.14, 3.5, 790],
  ['Bristol', 51.46, -2.59, 4.5, 770],
  ['Cambridge', 52.205, 0.125, 3.5, 830],
  ['Cardiff', 51.49, -3.18, 3.5, 630],
  ['Coventry', 52.405, -1.515, 3, 530],
  ['Derry', 55, -7.32, 2.5, 480],
  ['Dundee', 56.465, -2.975, 2.5, 550],
  ['Durham', 54.775, -1.575, 2, 600],
  ['Edinburgh', 55.945, -3.19, 4, 830],
  ['Exeter', 50.725, -3.53, 2.5, 670],
  ['Glasgow', 55.865, -4.27, 4.5, 690],
  ['Hull', 53.76, -0.35, 3, 460],
  ['Leeds', 53.81, -1.56, 4, 610],
  ['Leicester', 52.63, -1.13, 3, 540],
  ['Liverpool', 53.4, -2.96, 4, 550],
  ['Manchester', 53.465, -2.24, 5, 700],
  ['Milton Keynes', 52.04, -0.76, 3.5, 660],
  ['Newcastle', 54.98, -1.61, 3.5, 580],
  ['Norwich', 52.63, 1.285, 2.5, 590],
  ['Nottingham', 52.955, -1.16, 3.5, 580],
  ['Oxford', 51.75, -1.24, 3.5, 850],
  ['Plymouth', 50.38, -4.14, 2.5, 560],
  ['Portsmouth', 50.8, -1.08, 2.5, 620],
  ['Reading', 51.45, -0.965, 3.5, 730],
  ['Sheffield', 53.38, -1.48, 3.5, 520],
  ['Southampton', 50.92, -1.4, 3, 640],
  ['Swansea', 51.62, -3.95, 2.5, 520],
  ['York', 53.96, -1.08, 2.5, 700],
];

const LONDON = { lat: 51.51, lng: -0.125 };
const LONDON_MILES = 13;
const REMOTE_RENT = 450;
const COMMUTER_BELT_RENT = 760;
const COMMUTER_BELT_MILES = 75;

export type Market = {
  /** Pounds a month for a double room. */
  roomRent: number;
  /** From 0 in the countryside to 1 in a city's centre. */
  urbanity: number;
  isLondon: boolean;
};

export function describeMarket(point: Point): Market {
  const milesToLondon = milesBetween(point, LONDON);
  const regionalRent =
    REMOTE_RENT +
    (COMMUTER_BELT_RENT - REMOTE_RENT) *
      Math.exp(-milesToLondon / COMMUTER_BELT_MILES);
  const cities = MARKET_ROWS.map(([, lat, lng, reach, rent]) => ({
    urbanity: Math.exp(
      -((milesBetween(point, { lat, lng }) / reach) ** 2) * 1.5,
    ),
    rent,
  }));
  const { urbanity, rent } = cities.reduce((best, city) =>
    city.urbanity > best.urbanity ? city : best,
  );
  return {
    roomRent: regionalRent + (rent - regionalRent) * urbanity,
    urbanity,
    isLondon: milesToLondon < LONDON_MILES,
  };
}
