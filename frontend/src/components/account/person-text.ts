import type { PublicProfile } from '@flatshare/contract';
import { t } from '../../locales';

/** "25-34 · Professional · Non-smoker" */
export function describePerson({
  ageBand,
  occupation,
  smoker,
}: PublicProfile): string {
  return [
    ageBand,
    occupation && t(`labels.occupation.${occupation}`),
    smoker !== null &&
      t(smoker ? 'account.profile.smokes' : 'account.profile.doesNotSmoke'),
  ]
    .filter(Boolean)
    .join(' · ');
}
