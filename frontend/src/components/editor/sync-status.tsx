import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { useDraftActivityStore } from '../../stores/drafts';
import { space, useAppTheme } from '../../styles';
import {
  type Draft,
  hasWorkOnlyOnPhone,
  isBlankDraft,
  isEditOfPublishedAd,
} from '../../utils/draft';
import { Icon } from '../ui';

const ICONS = {
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  waiting: 'cellphone-check',
  failed: 'cloud-alert-outline',
  unsaved: 'pencil-outline',
  held: 'alert-outline',
} as const;

function useSyncState(draft: Draft): keyof typeof ICONS | undefined {
  const activity = useDraftActivityStore(({ syncs }) => syncs[draft.id]);
  if (draft.hold) return 'held';
  if (isBlankDraft(draft)) return undefined;
  const hasWork = hasWorkOnlyOnPhone(draft);
  if (isEditOfPublishedAd(draft)) return hasWork ? 'unsaved' : undefined;
  if (!hasWork) return 'synced';
  if (activity === 'running') return 'syncing';
  return activity ? 'failed' : 'waiting';
}

export function SyncStatus({ draft }: { draft: Draft }): ReactNode {
  const { colors } = useAppTheme();
  const state = useSyncState(draft);
  if (!state) return null;
  const needsCare =
    state === 'failed' || state === 'held' || state === 'unsaved';
  const color = needsCare ? colors.warning : colors.onSurfaceVariant;
  return (
    <View style={styles.status}>
      <Icon name={ICONS[state]} size={16} color={color} />
      <Text variant="bodySmall" style={{ color, flexShrink: 1 }}>
        {t(`editor.sync.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
