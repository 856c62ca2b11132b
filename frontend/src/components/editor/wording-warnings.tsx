import { findWordingWarnings } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { Callout } from '../ui';

export function WordingWarnings({ text }: { text: string }): ReactNode {
  return findWordingWarnings(text).map((warning) => (
    <Callout
      key={warning}
      tone="warning"
      icon="alert-outline"
      message={t(`editor.words.warnings.${warning}`)}
    />
  ));
}
