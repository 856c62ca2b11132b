import type { ReactNode } from 'react';
import { useProfile } from '../../../fetch/profile';
import { t } from '../../../locales';
import { SectionPanel, SwitchRow } from '../../ui';
import type { ControlProps } from './filter';
import { listChips } from './filter-table';
import { getSuitsMePatch, isSuited } from './suits-me';

export function SuitsMeRow({ criteria, onChange }: ControlProps): ReactNode {
  const seeker = useProfile().data;
  if (!seeker) return null;
  const summary = listChips({
    criteria: getSuitsMePatch({ criteria: {}, seeker, isOn: true }),
    rentPeriod: 'month',
  })
    .map(({ label }) => label.toLowerCase())
    .join(', ');
  return (
    <SectionPanel>
      <SwitchRow
        icon="account-heart-outline"
        label={t('filters.suitsMe.title')}
        hint={t('filters.suitsMe.hint', { summary })}
        value={isSuited({ criteria, seeker })}
        onChange={(isOn) =>
          onChange(getSuitsMePatch({ criteria, seeker, isOn }))
        }
      />
    </SectionPanel>
  );
}
