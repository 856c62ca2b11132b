import type { AdCard } from '@flatshare/contract';
import type { ReactNode } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { setMark } from '../../fetch/marks';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { useMark } from '../../stores/marks';
import { radius, TOUCH_TARGET, useAppTheme } from '../../styles';
import { Icon, type IconName, TextButton } from '../ui';

function MarkButton({
  icon,
  label,
  color,
  isOnPhoto,
  onPress,
}: {
  icon: IconName;
  label: string;
  color: string;
  isOnPhoto: boolean;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isOffline}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.face,
          isOnPhoto && { backgroundColor: colors.card },
          isOffline && styles.disabled,
        ]}
      >
        <Icon name={icon} size={22} color={color} />
      </View>
    </Pressable>
  );
}

/** Reads the ad's mark by itself, so that a tap redraws these buttons and no card. */
export function MarkButtons({
  ad,
  isOnPhoto = false,
  style,
}: {
  ad: AdCard;
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  const mark = useMark(ad.id);
  const isSaved = mark === 'saved';
  const isHidden = mark === 'hidden';
  return (
    <View style={[styles.row, style]}>
      {isHidden ? (
        <TextButton
          label={t('card.unhide')}
          isDisabled={isOffline}
          onPress={() => setMark({ ad, mark: 'none' })}
          style={[styles.unhide, isOnPhoto && { backgroundColor: colors.card }]}
        />
      ) : (
        <MarkButton
          icon="eye-off-outline"
          label={t('card.hide')}
          color={colors.onSurface}
          isOnPhoto={isOnPhoto}
          onPress={() => setMark({ ad, mark: 'hidden' })}
        />
      )}
      <MarkButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        label={t(isSaved ? 'card.unsave' : 'card.save')}
        color={isSaved ? colors.heart : colors.onSurface}
        isOnPhoto={isOnPhoto}
        onPress={() => setMark({ ad, mark: isSaved ? 'none' : 'saved' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 4 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unhide: { paddingHorizontal: 4 },
  pressed: { transform: [{ scale: 0.86 }] },
  disabled: { opacity: 0.55 },
});
