import {
  adFieldsSchema,
  doesAdvertiserLiveThere,
  genderMixSchema,
  genderPreferenceSchema,
  type Occupation,
  occupationCountsSchema,
  occupationSchema,
} from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { space } from '../../styles';
import { FieldMessage, Stepper } from '../ui';
import { useEditor } from './editor-context';
import {
  ChoiceQuestion,
  CountQuestion,
  Question,
  toChoices,
  TypedQuestion,
  YesNoQuestion,
} from './questions';
import { WordingWarnings } from './wording-warnings';

function OccupationQuestion({ flatmates }: { flatmates: number }): ReactNode {
  const { draft, answer, getError } = useEditor();
  const counts =
    draft.form.flatmateOccupations ?? occupationCountsSchema.parse({});
  const described = Object.values(counts).reduce((sum, count) => sum + count);

  function setCount(occupation: Occupation, count: number): void {
    const changed = { ...counts, [occupation]: count };
    const isStated = Object.values(changed).some(Boolean);
    answer({ flatmateOccupations: isStated ? changed : null });
  }

  return (
    <Question name="flatmateOccupations">
      {occupationSchema.options.map((occupation) => (
        <Stepper
          key={occupation}
          label={t(`editor.people.${occupation}`)}
          value={counts[occupation]}
          min={0}
          max={counts[occupation] + flatmates - described}
          onChange={(count) => setCount(occupation, count)}
        />
      ))}
      <FieldMessage error={getError('flatmateOccupations')} />
    </Question>
  );
}

export function HouseholdQuestions(): ReactNode {
  const { form } = useEditor().draft;
  const isLivingThere = doesAdvertiserLiveThere(form.advertiserType);
  const mayBeEmpty = !isLivingThere || form.currentFlatmates === 0;
  const age = {
    inputMode: 'numeric',
    maxLength: 3,
    style: styles.age,
  } as const;

  return (
    <>
      <CountQuestion
        name="currentFlatmates"
        label={t('editor.people.flatmates')}
        hint={t(
          isLivingThere
            ? 'editor.people.flatmatesHint'
            : 'editor.people.flatmatesHintOutside',
        )}
        usual={mayBeEmpty ? [0, 1, 2, 3, 4] : [1, 2, 3, 4]}
      />
      {form.currentFlatmates !== null && form.currentFlatmates > 0 && (
        <>
          <OccupationQuestion flatmates={form.currentFlatmates} />
          <View style={styles.ages}>
            <TypedQuestion
              {...age}
              name="flatmateAgeMin"
              label={t('editor.people.youngest')}
            />
            <TypedQuestion
              {...age}
              name="flatmateAgeMax"
              label={t('editor.people.oldest')}
            />
          </View>
          <ChoiceQuestion
            name="genderMix"
            label={t('editor.people.genderMix')}
            options={toChoices(genderMixSchema.options, (mix) =>
              t(`labels.genderMix.${mix}`),
            )}
          />
        </>
      )}
      <View>
        <YesNoQuestion name="pets" label={t('editor.people.pets')} />
        <YesNoQuestion name="smokingOk" label={t('editor.people.smoking')} />
      </View>
      <TypedQuestion
        multiline
        name="householdNotes"
        label={t('editor.people.notes')}
        hint={t('editor.people.notesHint')}
        countTo={adFieldsSchema.shape.householdNotes.maxLength ?? undefined}
      >
        <WordingWarnings text={form.householdNotes} />
      </TypedQuestion>
    </>
  );
}

export function WelcomeQuestions(): ReactNode {
  return (
    <>
      <View>
        {(['couples', 'students', 'pets', 'smokers'] as const).map((who) => (
          <YesNoQuestion
            key={who}
            name={`${who}Welcome`}
            label={t(`labels.welcome.${who}`)}
          />
        ))}
        <FieldMessage hint={t('editor.welcome.hint')} />
      </View>
      <ChoiceQuestion
        name="genderPreference"
        label={t('editor.welcome.genderPreference')}
        options={toChoices(
          [null, ...genderPreferenceSchema.options],
          (gender) => t(`editor.welcome.${gender ?? 'anyone'}`),
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', gap: space.lg },
  age: { flex: 1 },
});
