import type { Place, PlaceKind } from '@flatshare/contract';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { toApiProblem } from '../../fetch/client';
import { fetchBestPlace, usePlaceSuggestions } from '../../fetch/places';
import { t } from '../../locales';
import { FONT_FAMILY, radius, space, useAppTheme } from '../../styles';
import { showToast } from '../../utils/toast';
import {
  EmptyState,
  Icon,
  IconAction,
  type IconName,
  ListRow,
  QueryStates,
} from '../ui';

const TYPING_PAUSE_MS = 120;
const MAX_TYPED_LENGTH = 100;

const KIND_ICONS: Record<PlaceKind, IconName> = {
  region: 'map-outline',
  city: 'city-variant-outline',
  town: 'home-group',
  neighbourhood: 'home-city-outline',
  borough: 'town-hall',
  postcode_district: 'mailbox-outline',
  postcode_sector: 'mailbox-outline',
  postcode: 'map-marker-outline',
  station: 'train',
  university: 'school-outline',
  hospital: 'hospital-building',
};

export function PlaceSearch({
  label = t('search.picker.field'),
  autoFocus = false,
  inputRef,
  onPick,
  onAdd,
  children,
}: {
  label?: string;
  autoFocus?: boolean;
  inputRef?: Ref<ComponentRef<typeof TextInput>>;
  onPick: (place: Place) => void;
  /** Gives each suggestion a second button, for choosing several. */
  onAdd?: (place: Place) => void;
  /** Shown until something is typed. */
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const [typed, setTyped] = useState('');
  const [asked, { flush }] = useDebounce(typed, TYPING_PAUSE_MS);
  const suggestions = usePlaceSuggestions(asked);
  const hasTyped = typed.trim() !== '';
  // Neither an earlier search's suggestions nor a paused request may pass for this one's.
  const isStale =
    asked === '' || (suggestions.isPlaceholderData && suggestions.isPaused);

  function choose(place: Place, handle: (place: Place) => void): void {
    setTyped('');
    handle(place);
  }

  async function pickBestMatch(): Promise<void> {
    if (!hasTyped) return;
    flush();
    try {
      const place = await fetchBestPlace(typed);
      if (place) choose(place, onPick);
    } catch (error) {
      showToast({ message: toApiProblem(error).message });
    }
  }

  return (
    <View style={styles.search}>
      <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="magnify" color={colors.accent} />
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => void pickBestMatch()}
          maxLength={MAX_TYPED_LENGTH}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          style={[styles.input, { color: colors.onSurface }]}
        />
        {typed !== '' && (
          <IconAction
            icon="close-circle"
            label={t('search.picker.clear')}
            color={colors.onSurfaceVariant}
            onPress={() => setTyped('')}
          />
        )}
      </View>
      {hasTyped ? (
        <QueryStates
          query={isStale ? { ...suggestions, data: undefined } : suggestions}
          isEmpty={(places) => places.length === 0}
          empty={
            <EmptyState
              icon="map-marker-question-outline"
              title={t('search.picker.noMatch')}
              message={t('search.picker.noMatchHint')}
            />
          }
        >
          {(places) => (
            <View>
              {places.map((place) => (
                <View key={`${place.kind} ${place.label}`} style={styles.row}>
                  <View style={styles.suggestion}>
                    <ListRow
                      icon={KIND_ICONS[place.kind]}
                      title={place.label}
                      subtitle={t(`search.picker.kind.${place.kind}`)}
                      onPress={() => choose(place, onPick)}
                    />
                  </View>
                  {onAdd && (
                    <IconAction
                      icon="plus-circle-outline"
                      label={t('search.picker.add', { place: place.label })}
                      color={colors.accent}
                      onPress={() => choose(place, onAdd)}
                    />
                  )}
                </View>
              ))}
            </View>
          )}
        </QueryStates>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.sm,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  suggestion: { flex: 1 },
});
