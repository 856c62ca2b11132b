import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../locales';
import { AD_STEPS, type Gap } from '../../utils/ad-steps';
import { BottomSheet, Icon, ListRow } from '../ui';

export function GapsSheet({
  isOpen,
  gaps,
  onPick,
  onClose,
}: {
  isOpen: boolean;
  gaps: Gap[];
  onPick: (gap: Gap) => void;
  onClose: () => void;
}): ReactNode {
  return (
    <BottomSheet
      isOpen={isOpen && gaps.length > 0}
      onClose={onClose}
      title={t('editor.gapsLeft', { count: gaps.length })}
    >
      <View>
        {gaps.map((gap) => (
          <ListRow
            key={gap.name}
            title={gap.message}
            subtitle={t('editor.stepTab', {
              step: AD_STEPS.indexOf(gap.step) + 1,
              name: t(`editor.steps.${gap.step}`),
            })}
            trailing={<Icon name="chevron-right" />}
            onPress={() => onPick(gap)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
