import { useNavigation } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import {
  MAX_BAR_FONT_SCALE,
  space,
  TOUCH_TARGET,
  useAppTheme,
  useIsCramped,
} from '../../styles';
import { IconAction } from './buttons';
import { useHardwareBack } from './use-hardware-back';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');
}

export type TopBarProps = {
  title?: string;
  actions?: ReactNode;
  /** Replaces going back. Null hides the arrow, which tabs never show. */
  onBack?: (() => void) | null;
  /** Fills the bar in place of the title. */
  children?: ReactNode;
};

export function TopBar({
  title,
  actions,
  onBack,
  children,
}: TopBarProps): ReactNode {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const hasBack = !useIsTabScreen() && onBack !== null;
  useHardwareBack(onBack);
  // Both sides take the wider one's room, which centres the title where there is room for that.
  const [actionsWidth, setActionsWidth] = useState(0);
  const mirroredWidth = useIsCramped() ? 0 : actionsWidth;
  const side = !children && { minWidth: Math.max(mirroredWidth, TOUCH_TARGET) };

  return (
    <View style={{ paddingTop: top, backgroundColor: colors.background }}>
      <View style={styles.bar}>
        <View style={side}>
          {hasBack && (
            <IconAction
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack ?? goBack}
            />
          )}
        </View>
        <View style={styles.middle}>
          {children ??
            (title ? (
              <Text
                role="heading"
                variant="titleLarge"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
            ) : null)}
        </View>
        <View style={[side, styles.end]}>
          <View
            style={styles.actions}
            onLayout={({ nativeEvent }) =>
              setActionsWidth(nativeEvent.layout.width)
            }
          >
            {actions}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
  },
  middle: { flex: 1 },
  end: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  title: { textAlign: 'center' },
});
