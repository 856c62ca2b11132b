import { placeToSearchArea } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { fetchBestPlace } from '../../fetch/places';
import type { NewSearch } from '../../stores/search';
import { radius, space, useAppTheme, useIsStacked } from '../../styles';
import { PRESSED_OPACITY, showProblem } from '../ui';
import { CITIES, ROOFTOPS } from './cities';

export function CityShortcuts({
  onSearch,
}: {
  onSearch: (search: NewSearch) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();

  async function searchCity(name: string): Promise<void> {
    const place = await fetchBestPlace(name).catch(showProblem);
    if (place) onSearch({ criteria: { areas: [placeToSearchArea(place)] } });
  }

  return (
    <View style={styles.grid}>
      {CITIES.map(({ name, solid, lines }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={name}
          onPress={() => void searchCity(name)}
          style={({ pressed }) => [
            styles.tile,
            isStacked && styles.wideTile,
            { backgroundColor: colors.primaryContainer },
            pressed && { opacity: PRESSED_OPACITY },
          ]}
        >
          <Text
            variant="titleSmall"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.name, { color: colors.onPrimaryContainer }]}
          >
            {name}
          </Text>
          <View aria-hidden style={styles.skyline}>
            <Svg viewBox="0 0 120 64" width="100%" height="100%">
              <Path d={ROOFTOPS} fill={colors.accent} opacity={0.2} />
              <Path d={solid} fill={colors.accent} fillRule="evenodd" />
              <Path
                d={lines}
                fill="none"
                stroke={colors.accent}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.button,
  },
  wideTile: { flexBasis: '45%', maxWidth: '49%' },
  name: { paddingTop: space.sm, paddingLeft: 10, fontWeight: '700' },
  skyline: { width: '100%', aspectRatio: 120 / 64 },
});
