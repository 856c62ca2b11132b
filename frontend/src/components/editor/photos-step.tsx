import { adFieldsSchema } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { describeType } from '../cards/card-text';
import { Chip } from '../ui';
import { useEditor } from './editor-context';
import { PhotoQuestion } from './photo-question';
import { Suggestions, TypedQuestion } from './questions';
import { WordingWarnings } from './wording-warnings';

const { title: titleSchema, description: descriptionSchema } =
  adFieldsSchema.shape;

export function PhotosStep(): ReactNode {
  const { draft, reading, answer } = useEditor();
  const { title, description } = draft.form;
  const suggestion =
    reading.location &&
    t('editor.words.suggestedTitle', {
      type: describeType(reading.fields),
      area: reading.location.areaName,
    });

  return (
    <>
      <PhotoQuestion />
      <TypedQuestion
        name="title"
        label={t('editor.words.title')}
        countTo={titleSchema.unwrap().maxLength ?? undefined}
      >
        {title === '' && suggestion && (
          <Suggestions>
            <Chip
              icon="lightbulb-outline"
              label={suggestion}
              onPress={() => answer({ title: suggestion })}
            />
          </Suggestions>
        )}
        <WordingWarnings text={title} />
      </TypedQuestion>
      <TypedQuestion
        multiline
        name="description"
        label={t('editor.words.description')}
        hint={t('editor.words.descriptionHint')}
        countTo={descriptionSchema.unwrap().maxLength ?? undefined}
      >
        <WordingWarnings text={description} />
      </TypedQuestion>
    </>
  );
}
