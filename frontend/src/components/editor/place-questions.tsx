import {
  amenitySchema,
  epcBandSchema,
  furnishingSchema,
  isStayAPreference,
  listCouncilTaxBands,
  propertyTypeSchema,
  roomSizeSchema,
} from '@flatshare/contract';
import { addMonths, format, startOfMonth } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { toCalendarDate } from '../../utils/dates';
import { AMENITY_ICONS, describeBand } from '../ad/ad-text';
import {
  Chip,
  DateField,
  MultiChoiceChips,
  SwitchRow,
  TextButton,
} from '../ui';
import { useEditor } from './editor-context';
import {
  ChoiceQuestion,
  CountQuestion,
  Question,
  Suggestions,
  toChoices,
} from './questions';

export function HomeSizeQuestions(): ReactNode {
  const { draft } = useEditor();
  const isRoom = draft.form.type === 'room';
  const propertyTypes = propertyTypeSchema.options.filter(
    (option) =>
      !isRoom || option !== 'studio' || option === draft.form.propertyType,
  );
  return (
    <>
      <ChoiceQuestion
        name="propertyType"
        label={t('editor.place.propertyType')}
        options={toChoices(propertyTypes, (option) =>
          t(`labels.propertyType.${option}`),
        )}
      />
      <CountQuestion
        name="bedrooms"
        label={t('editor.place.bedrooms')}
        usual={[1, 2, 3, 4]}
      />
    </>
  );
}

function BuildingQuestions(): ReactNode {
  const nation = useEditor().reading.location?.nation ?? null;
  return (
    <>
      <CountQuestion
        name="bathrooms"
        label={t('editor.place.bathrooms')}
        usual={[1, 2, 3]}
      />
      <ChoiceQuestion
        name="epcBand"
        label={t('editor.place.epc')}
        options={toChoices(epcBandSchema.options, describeBand)}
      />
      <ChoiceQuestion
        name="councilTaxBand"
        label={t(
          nation === 'northern_ireland'
            ? 'editor.place.rates'
            : 'editor.place.councilTax',
        )}
        options={toChoices(listCouncilTaxBands(nation), describeBand)}
      />
    </>
  );
}

export function PlaceQuestions(): ReactNode {
  const { draft, answer } = useEditor();
  const { form } = draft;
  const isRoom = form.type === 'room';
  const { propertyType, bedrooms, bathrooms, epcBand, councilTaxBand } = form;
  const [isBuildingShown, setIsBuildingShown] = useState(
    [propertyType, bedrooms, bathrooms, epcBand, councilTaxBand].some(Boolean),
  );

  return (
    <>
      <ChoiceQuestion
        name="roomSize"
        label={t('editor.place.roomSize')}
        options={toChoices(roomSizeSchema.options, (size) =>
          t(`labels.roomSize.${size}`),
        )}
      />
      {!isRoom && <BuildingQuestions />}
      <ChoiceQuestion
        name="furnishing"
        label={t('editor.place.furnishing')}
        options={toChoices(furnishingSchema.options, (option) =>
          t(`labels.furnishing.${option}`),
        )}
      />
      <MultiChoiceChips
        label={t('editor.place.amenities')}
        options={amenitySchema.options.map((value) => ({
          value,
          label: t(`labels.amenity.${value}`),
          icon: AMENITY_ICONS[value],
        }))}
        values={form.amenities}
        onChange={(amenities) => answer({ amenities })}
      />
      {isRoom && isBuildingShown && (
        <>
          <HomeSizeQuestions />
          <BuildingQuestions />
        </>
      )}
      {isRoom && !isBuildingShown && (
        <TextButton
          icon="plus"
          label={t('editor.place.more')}
          onPress={() => setIsBuildingShown(true)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      )}
    </>
  );
}

export function DateQuestions(): ReactNode {
  const { draft, reading, answer, getError } = useEditor();
  const { form } = draft;
  const [now] = useState(() => new Date());
  const shortcuts = [
    { day: toCalendarDate(now), label: t('editor.dates.now') },
    ...[1, 2].map((months) => {
      const date = startOfMonth(addMonths(now, months));
      return { day: toCalendarDate(date), label: format(date, 'd MMMM') };
    }),
  ];
  const isPreference = isStayAPreference({
    ...form,
    nation: reading.location?.nation ?? null,
  });

  return (
    <>
      <Question name="availableFrom">
        <DateField
          label={t('editor.dates.availableFrom')}
          value={form.availableFrom}
          error={getError('availableFrom')}
          onChange={(availableFrom) => answer({ availableFrom })}
        />
        <Suggestions>
          {shortcuts.map(({ day, label }) => (
            <Chip
              key={day}
              label={label}
              isSelected={day === form.availableFrom}
              onPress={() => answer({ availableFrom: day })}
            />
          ))}
        </Suggestions>
      </Question>
      <CountQuestion
        name="minStayMonths"
        label={t('editor.dates.minStay')}
        usual={[1, 3, 6, 12]}
      />
      <CountQuestion
        name="maxStayMonths"
        label={t('editor.dates.maxStay')}
        noneLabel={t('editor.dates.noLimit')}
        hint={isPreference ? t('editor.dates.preference') : undefined}
        usual={[3, 6, 12]}
      />
      <SwitchRow
        label={t('editor.dates.partWeek')}
        hint={t('editor.dates.partWeekHint')}
        value={form.partWeek}
        onChange={(partWeek) => answer({ partWeek })}
      />
    </>
  );
}
