import {
  type Alternative,
  type Criteria,
  getCriteriaBounds,
  MAX_RADIUS_MILES,
} from '@flatshare/contract';
import { listSetCriteria } from './criteria-filter.ts';

type Name = keyof Criteria;

const MOST_ALTERNATIVES = 5;
const PLACE_CRITERIA: Name[] = ['bbox', 'areas', 'polygon'];
const RADII_MILES = [0.5, 1, 2, 3, 5, 10, 15, 20, 30, MAX_RADIUS_MILES];
const ROUND_RENT = 25_00;
const RENT_CHANGES = [
  25_00, 50_00, 100_00, 150_00, 200_00, 300_00, 500_00, 1000_00,
];
const WINDOWS_DAYS = [7, 14, 30, 60, 90];

/** The place with an ever larger radius. A drawn or visible area grows from its bounds. */
function widenPlace(criteria: Criteria): Criteria[] {
  if (!listSetCriteria(criteria).some((name) => PLACE_CRITERIA.includes(name)))
    return [];
  const areas = criteria.areas?.length
    ? criteria.areas
    : [{ label: '', bbox: getCriteriaBounds(criteria), radiusMiles: 0 }];
  return RADII_MILES.filter((miles) =>
    areas.some((area) => area.radiusMiles < miles),
  ).map((miles) => ({
    bbox: undefined,
    polygon: undefined,
    areas: areas.map((area) => ({
      ...area,
      radiusMiles: Math.max(area.radiusMiles, miles),
    })),
  }));
}

/** Ways to ease one criterion short of dropping it, the smallest first. */
const EASINGS: Partial<Record<Name, (criteria: Criteria) => Criteria[]>> = {
  rentMax: ({ rentMax = 0 }) =>
    RENT_CHANGES.map((change) => ({
      rentMax: Math.floor((rentMax + change) / ROUND_RENT) * ROUND_RENT,
    })),
  rentMin: ({ rentMin = 0 }) =>
    RENT_CHANGES.filter((change) => change < rentMin).map((change) => ({
      rentMin: Math.ceil((rentMin - change) / ROUND_RENT) * ROUND_RENT,
    })),
  moveInWindowDays: ({ moveInWindowDays = 0 }) =>
    WINDOWS_DAYS.filter((days) => days > moveInWindowDays).map((days) => ({
      moveInWindowDays: days,
    })),
  amenities: ({ amenities = [] }) =>
    amenities.length > 1
      ? amenities.map((_, place) => ({
          amenities: amenities.toSpliced(place, 1),
        }))
      : [],
};

function drop(names: Name[]): Criteria {
  return Object.fromEntries(names.map((name) => [name, undefined]));
}

/** The smallest changes to the criteria that would find some ads, where they find none. */
export function findAlternatives({
  criteria,
  count,
}: {
  criteria: Criteria;
  count: (criteria: Criteria) => number;
}): Alternative[] {
  if (count(criteria) > 0) return [];
  const filterNames = listSetCriteria(criteria).filter(
    (name) => !PLACE_CRITERIA.includes(name),
  );

  function firstThatFinds(changes: Criteria[]): Alternative[] {
    for (const change of changes) {
      const eased = { ...criteria, ...change };
      if (!eased.moveIn) eased.moveInWindowDays = undefined;
      const total = count(eased);
      const changed = (Object.keys(change) as Name[]).filter(
        (name) => change[name] !== criteria[name],
      );
      if (total > 0) return [{ changed, criteria: eased, total }];
    }
    return [];
  }

  const singles = [
    ...firstThatFinds(widenPlace(criteria)),
    ...filterNames.flatMap((name) =>
      firstThatFinds([...(EASINGS[name]?.(criteria) ?? []), drop([name])]),
    ),
  ];
  if (singles.length > 0) return singles.slice(0, MOST_ALTERNATIVES);

  // No one change is enough: put back as many filters as still leave something, in the smallest area that has any ad.
  const [bare] = firstThatFinds(
    [{}, ...widenPlace(criteria)].map((place) => ({
      ...place,
      ...drop(filterNames),
    })),
  );
  if (!bare) return [];
  return [
    filterNames.reduce((best, name) => {
      const restored = { ...best.criteria, [name]: criteria[name] };
      const total = count(restored);
      return total > 0
        ? {
            changed: best.changed.filter((other) => other !== name),
            criteria: restored,
            total,
          }
        : best;
    }, bare),
  ];
}
