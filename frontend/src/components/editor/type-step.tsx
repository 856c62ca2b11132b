import {
  type AdType,
  advertiserTypeSchema,
  doesAdvertiserLiveThere,
} from '@flatshare/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { FieldMessage, OptionCards } from '../ui';
import { useEditor } from './editor-context';
import { HomeSizeQuestions } from './place-questions';
import { ChoiceQuestion, toChoices } from './questions';

export function TypeStep(): ReactNode {
  const { draft, answer } = useEditor();
  const { type, advertiserType } = draft.form;
  // Nobody lives in a property that is let whole.
  const advertisers = advertiserTypeSchema.options.filter(
    (option) =>
      type === 'room' ||
      option === advertiserType ||
      !doesAdvertiserLiveThere(option),
  );

  function chooseType(chosen: AdType): void {
    const isLandlord =
      chosen === 'whole_property' && advertiserType !== 'agent';
    answer({
      type: chosen,
      ...(isLandlord && { advertiserType: 'live_out_landlord' }),
    });
  }

  return (
    <>
      <OptionCards
        label={t('editor.steps.type')}
        options={
          [
            {
              value: 'room',
              icon: 'bed-outline',
              label: t('editor.type.room'),
              detail: t('editor.type.roomHint'),
            },
            {
              value: 'whole_property',
              icon: 'home-city-outline',
              label: t('editor.type.whole'),
              detail: t('editor.type.wholeHint'),
            },
          ] as const
        }
        value={type}
        onChange={chooseType}
      />
      {/* Asked first, so that the rent step can compare like with like. */}
      {type === 'whole_property' && <HomeSizeQuestions />}
      <ChoiceQuestion
        name="advertiserType"
        label={t('editor.type.advertiser')}
        options={toChoices(advertisers, (option) =>
          t(`labels.advertiserType.${option}`),
        )}
      />
      {!draft.server && <FieldMessage hint={t('editor.type.reassurance')} />}
    </>
  );
}
