import type { AdType, Criteria, RentPeriod } from '@flatshare/contract';
import type { ComponentType } from 'react';

export type FilterSection = 'place' | 'people';

export type ControlProps = {
  criteria: Criteria;
  onChange: (patch: Criteria) => void;
};

export type FilterChip = {
  label: string;
  /** The patch that takes this chip away. */
  removal: Criteria;
};

export type Filter = {
  /** The criteria that it sets. */
  keys: (keyof Criteria)[];
  /** It is hidden, and dropped, when the other type is chosen. */
  onlyFor?: AdType;
  Control: ComponentType<ControlProps>;
  listChips: (criteria: Criteria, rentPeriod: RentPeriod) => FilterChip[];
};

export function unset(keys: (keyof Criteria)[]): Criteria {
  return Object.fromEntries(keys.map((key) => [key, undefined]));
}

/** A filter that shows as one chip, whenever `describe` has something to say. */
export function singleChipFilter({
  describe,
  ...filter
}: Omit<Filter, 'listChips'> & {
  describe: (criteria: Criteria, rentPeriod: RentPeriod) => string | undefined;
}): Filter {
  return {
    ...filter,
    listChips: (criteria, rentPeriod) => {
      const label = describe(criteria, rentPeriod);
      return label ? [{ label, removal: unset(filter.keys) }] : [];
    },
  };
}
