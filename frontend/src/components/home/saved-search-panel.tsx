import type { SavedSearch } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  startSavedSearch,
  useDeleteSavedSearch,
  useSetNotify,
} from '../../fetch/saved-searches';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { useSearchStore } from '../../stores/search';
import { space, useAppTheme } from '../../styles';
import { describeFilters, toTotalOptions } from '../search/search-text';
import {
  askToConfirm,
  Icon,
  IconAction,
  ListRow,
  SectionPanel,
  SwitchRow,
  Tag,
} from '../ui';

export function SavedSearchPanel({
  search,
  onOpened,
}: {
  search: SavedSearch;
  onOpened: () => void;
}): ReactNode {
  const { id, placeLabel: place, criteria, newCount } = search;
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  const rentPeriod = useSearchStore((state) => state.rentPeriod);
  const notifying = useSetNotify(id);
  const deleting = useDeleteSavedSearch();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('home.deleteTitle'),
      message: t('home.deleteMessage', { place }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleting.mutate(id);
  }

  return (
    <SectionPanel style={styles.panel}>
      <ListRow
        title={place}
        subtitle={describeFilters({ criteria, rentPeriod })}
        trailing={
          <View style={styles.trailing}>
            {newCount > 0 && (
              <Tag
                tone="success"
                label={t('home.newAds', toTotalOptions(newCount))}
              />
            )}
            <Icon name="chevron-right" />
          </View>
        }
        onPress={() => {
          startSavedSearch(search);
          onOpened();
        }}
      />
      <View style={[styles.controls, { borderColor: colors.outlineVariant }]}>
        <View style={styles.notify}>
          <SwitchRow
            icon="bell-outline"
            label={t('home.notify')}
            value={notifying.isPending ? notifying.variables : search.notify}
            isDisabled={isOffline}
            onChange={(notify) => notifying.mutate(notify)}
          />
        </View>
        <IconAction
          icon="trash-can-outline"
          label={t('home.delete', { place })}
          color={colors.onSurfaceVariant}
          isDisabled={isOffline || deleting.isPending}
          onPress={() => void confirmDeletion()}
        />
      </View>
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingTop: space.xs, paddingBottom: 0 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: -space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  notify: { flex: 1 },
});
