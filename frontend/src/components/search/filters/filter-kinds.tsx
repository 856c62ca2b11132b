import type { Criteria } from '@flatshare/contract';
import { t } from '../../../locales';
import {
  Chip,
  ChipGroup,
  type Choice,
  ChoiceChips,
  type IconName,
  MultiChoiceChips,
  SwitchRow,
} from '../../ui';
import { type Band, isBandChosen, toggleBand } from './bands';
import { type Filter, singleChipFilter } from './filter';

type Value<Key extends keyof Criteria> = NonNullable<Criteria[Key]>;
type KeyOf<Type> = {
  [Key in keyof Criteria]-?: Value<Key> extends Type ? Key : never;
}[keyof Criteria];
type Common = Pick<Filter, 'onlyFor'>;

export function flagFilter({
  key,
  icon,
  hint,
  onlyFor,
}: Common & { key: KeyOf<boolean>; icon: IconName; hint?: string }): Filter {
  const title = t(`filters.${key}.title`);
  return singleChipFilter({
    keys: [key],
    onlyFor,
    describe: (criteria) => (criteria[key] ? title : undefined),
    Control: ({ criteria, onChange }) => (
      <SwitchRow
        label={title}
        icon={icon}
        hint={hint}
        value={criteria[key] ?? false}
        onChange={(isOn) => onChange({ [key]: isOn })}
      />
    ),
  });
}

/** One of several, or none. */
export function choiceFilter<Key extends 'type' | 'stayMonths' | 'partWeek'>({
  key,
  options,
  describe,
  onlyFor,
}: Common & {
  key: Key;
  options: Choice<Value<Key> | undefined>[];
  describe: (value: Value<Key>) => string;
}): Filter {
  return singleChipFilter({
    keys: [key],
    onlyFor,
    describe: (criteria) => {
      const value = criteria[key];
      return value === undefined ? undefined : describe(value as Value<Key>);
    },
    Control: ({ criteria, onChange }) => (
      <ChoiceChips<unknown>
        label={t(`filters.${key}.title`)}
        options={options}
        value={criteria[key]}
        onChange={(value) => onChange({ [key]: value })}
        onClear={() => onChange({ [key]: undefined })}
      />
    ),
  });
}

/** Any number of several, each with a chip of its own. */
export function listFilter<Key extends KeyOf<string[]>>({
  key,
  values,
  getLabel,
  toChipLabel = (label) => label,
  onlyFor,
}: Common & {
  key: Key;
  values: readonly Value<Key>[number][];
  getLabel: (value: Value<Key>[number]) => string;
  toChipLabel?: (label: string) => string;
}): Filter {
  const options = values.map((value) => ({ value, label: getLabel(value) }));
  function getChosen(criteria: Criteria): string[] {
    return criteria[key] ?? [];
  }
  return {
    keys: [key],
    onlyFor,
    listChips: (criteria) =>
      options
        .filter(({ value }) => getChosen(criteria).includes(value))
        .map(({ value, label }) => ({
          label: toChipLabel(label),
          removal: {
            [key]: getChosen(criteria).filter((other) => other !== value),
          },
        })),
    Control: ({ criteria, onChange }) => (
      <MultiChoiceChips<string>
        label={t(`filters.${key}.title`)}
        options={options}
        values={getChosen(criteria)}
        onChange={(chosen) => onChange({ [key]: chosen })}
      />
    ),
  };
}

/** A minimum and a maximum, chosen as a run of bands. */
export function rangeFilter({
  name,
  bands,
  onlyFor,
}: Common & {
  name: 'bedrooms' | 'flatmates' | 'flatmateAge';
  bands: Band[];
}): Filter {
  const minKey = `${name}Min` as const;
  const maxKey = `${name}Max` as const;
  return singleChipFilter({
    keys: [minKey, maxKey],
    onlyFor,
    describe: ({ [minKey]: min, [maxKey]: max }) => {
      if (max === undefined) {
        if (min === undefined) return undefined;
        return t(`filters.${name}.from`, { min });
      }
      if (min === undefined) return t(`filters.${name}.upTo`, { count: max });
      return min === max
        ? t(`filters.${name}.exactly`, { count: min })
        : t(`filters.${name}.between`, { min, max });
    },
    Control: ({ criteria, onChange }) => {
      const range = { min: criteria[minKey], max: criteria[maxKey] };
      return (
        <ChipGroup label={t(`filters.${name}.title`)}>
          {bands.map((band, tapped) => (
            <Chip
              key={band.label}
              role="checkbox"
              label={band.label}
              isSelected={isBandChosen(band, range)}
              onPress={() => {
                const { min, max } = toggleBand({ bands, range, tapped });
                onChange({ [minKey]: min, [maxKey]: max });
              }}
            />
          ))}
        </ChipGroup>
      );
    },
  });
}
