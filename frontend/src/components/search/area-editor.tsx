import type { SearchArea } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { space } from '../../styles';
import { ChoiceChips, IconAction, SectionPanel } from '../ui';
import { isSpot, listRadii } from './areas';

export function AreaEditor({
  area,
  onChange,
  onRemove,
}: {
  area: SearchArea;
  onChange: (area: SearchArea) => void;
  onRemove: () => void;
}): ReactNode {
  const place = area.label || t('search.where.mapArea');

  function describeRadius(miles: number): string {
    if (isSpot(area)) return t('card.miles', { miles });
    return miles === 0
      ? t('search.picker.areaOnly')
      : t('search.picker.plusMiles', { miles });
  }

  return (
    <SectionPanel style={styles.panel}>
      <View style={styles.heading}>
        <Text variant="titleMedium" style={styles.place}>
          {place}
        </Text>
        <IconAction
          icon="close"
          label={t('common.remove', { label: place })}
          onPress={onRemove}
        />
      </View>
      <ChoiceChips
        label={t('search.picker.radius', { place })}
        isLabelHidden
        options={listRadii(area).map((value) => ({
          value,
          label: describeRadius(value),
        }))}
        value={area.radiusMiles}
        onChange={(radiusMiles) => onChange({ ...area, radiusMiles })}
      />
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: space.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.sm,
  },
  place: { flex: 1 },
});
