import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useDebounce } from 'use-debounce';
import { usePostcode } from '../../fetch/places';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { updateDraft } from '../../stores/drafts';
import { space, useAppTheme } from '../../styles';
import type { AdLocation } from '../../utils/ad-form';
import { MutedText } from '../ad/ad-parts';
import { AreaMap } from '../map/area-map';
import { Callout, Chip, Icon, SectionPanel } from '../ui';
import { type Editor, useEditor } from './editor-context';
import { Suggestions, TypedQuestion } from './questions';
import { useLocatedAd } from './use-located-ad';

const LOOKUP_DELAY_MS = 250;
const PENDING = 'pending';

export type PostcodeCheck = {
  state: 'empty' | 'checking' | 'found' | 'refused' | 'offline' | 'failed';
  retry: () => void;
};

/** Looks up the typed postcode and keeps the answer with the draft. */
export function usePostcodeCheck({
  draft,
  reading,
}: Pick<Editor, 'draft' | 'reading'>): PostcodeCheck {
  const isOffline = useIsOffline();
  const typed = draft.form.postcode.trim();
  const [settled] = useDebounce(typed, LOOKUP_DELAY_MS);
  const isAsking = reading.isPostcodeUnchecked && settled === typed;
  const {
    data: location,
    isError,
    isFetching,
    refetch,
  } = usePostcode(isAsking ? typed : '');

  useEffect(() => {
    if (!isAsking || location === undefined) return;
    updateDraft(draft.id, (latest) => ({
      ...latest,
      lookup: { typed, location },
    }));
  }, [draft.id, isAsking, location, typed]);

  function getState(): PostcodeCheck['state'] {
    if (typed === '') return 'empty';
    if (reading.location) return 'found';
    if (!reading.isPostcodeUnchecked) return 'refused';
    if (isOffline) return 'offline';
    return isError && !isFetching ? 'failed' : 'checking';
  }
  return { state: getState(), retry: () => void refetch() };
}

function FoundArea({
  location,
  typed,
}: {
  location: AdLocation;
  typed: string;
}): ReactNode {
  const { colors } = useAppTheme();
  const { areaName, postcode, postcodeDistrict, locationPrecision } = location;
  const isCorrected =
    typed.replace(/\s/g, '').toUpperCase() !== postcode.replace(' ', '');
  return (
    <SectionPanel>
      <View aria-live="polite" style={styles.area}>
        <Icon name="map-marker-check" size={32} color={colors.accent} />
        <View style={styles.words}>
          <Text variant="titleLarge">{areaName}</Text>
          <MutedText>
            {isCorrected ? t('editor.where.corrected', { postcode }) : postcode}
          </MutedText>
        </View>
      </View>
      {locationPrecision === 'district' && (
        <MutedText>
          {t('editor.where.districtOnly', { district: postcodeDistrict })}
        </MutedText>
      )}
    </SectionPanel>
  );
}

function PublicCircle(): ReactNode {
  const { lat, lng, circleRadiusMetres } = useLocatedAd(useEditor()) ?? {};
  if (typeof lat !== 'number' || typeof lng !== 'number' || !circleRadiusMetres)
    return null;
  return <AreaMap center={{ lat, lng }} radiusMetres={circleRadiusMetres} />;
}

export function WhereStep({ check }: { check: PostcodeCheck }): ReactNode {
  const { draft, reading, answer } = useEditor();
  const { postcode, landlordRegistration } = draft.form;
  const isPending = landlordRegistration.trim().toLowerCase() === PENDING;
  return (
    <>
      <TypedQuestion
        name="postcode"
        label={t('editor.where.postcode')}
        hint={
          check.state === 'checking' ? t('editor.where.checking') : undefined
        }
        autoFocus={postcode === ''}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="done"
      />
      {reading.location && (
        <FoundArea location={reading.location} typed={postcode} />
      )}
      {check.state === 'offline' && (
        <Callout
          tone="warning"
          icon="cloud-off-outline"
          message={t('editor.where.unreachable')}
        />
      )}
      {check.state === 'failed' && (
        <Callout
          tone="warning"
          message={t('editor.where.failed')}
          action={{ label: t('common.retry'), onPress: check.retry }}
        />
      )}
      <TypedQuestion
        name="landlordRegistration"
        label={t('editor.where.registration')}
        hint={t('editor.where.registrationHint')}
        autoCapitalize="none"
        autoCorrect={false}
      >
        <Suggestions>
          <Chip
            role="checkbox"
            label={t('editor.where.registrationPending')}
            isSelected={isPending}
            onPress={() =>
              answer({ landlordRegistration: isPending ? '' : PENDING })
            }
          />
        </Suggestions>
      </TypedQuestion>
      <Callout icon="shield-lock-outline" message={t('editor.where.privacy')} />
      <PublicCircle />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
