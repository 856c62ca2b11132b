import { criteriaSchema } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { t } from '../../../locales';
import { TextField } from '../../ui';
import { type ControlProps, singleChipFilter } from './filter';

const keywordsSchema = criteriaSchema.shape.keywords;

function KeywordsControl({ criteria, onChange }: ControlProps): ReactNode {
  const [typed, setTyped] = useState(criteria.keywords ?? '');
  return (
    <TextField
      label={t('filters.keywords.title')}
      hint={t('filters.keywords.hint')}
      error={keywordsSchema.safeParse(typed).error?.issues[0]?.message}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange({ keywords: keywordsSchema.safeParse(text).data });
      }}
      autoCapitalize="none"
      enterKeyHint="done"
    />
  );
}

export const keywordsFilter = singleChipFilter({
  keys: ['keywords'],
  Control: KeywordsControl,
  describe: ({ keywords }) =>
    keywords && t('filters.keywords.chip', { keywords }),
});
