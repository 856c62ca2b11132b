import type { ReactNode } from 'react';
import { t } from '../../locales';
import { space } from '../../styles';
import { FieldMessage, SectionPanel } from '../ui';
import { useEditor } from './editor-context';
import { HouseholdQuestions, WelcomeQuestions } from './people-questions';
import { DateQuestions, PlaceQuestions } from './place-questions';

const ROOMY = { gap: space.lg };

export function DetailsStep(): ReactNode {
  const isRoom = useEditor().draft.form.type === 'room';
  return (
    <>
      <FieldMessage
        hint={t(isRoom ? 'editor.roomNeeds' : 'editor.wholeNeeds')}
      />
      <SectionPanel
        icon="home-outline"
        title={t('ad.place.title')}
        style={ROOMY}
      >
        <PlaceQuestions />
      </SectionPanel>
      <SectionPanel
        icon="calendar-outline"
        title={t('editor.dates.title')}
        style={ROOMY}
      >
        <DateQuestions />
      </SectionPanel>
      {isRoom && (
        <SectionPanel
          icon="account-group-outline"
          title={t('ad.people.title')}
          style={ROOMY}
        >
          <HouseholdQuestions />
        </SectionPanel>
      )}
      <SectionPanel
        icon="hand-wave-outline"
        title={t('ad.people.welcome')}
        style={ROOMY}
      >
        <WelcomeQuestions />
      </SectionPanel>
    </>
  );
}
