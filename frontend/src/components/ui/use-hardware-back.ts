import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button do this, in place of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | null | undefined): void {
  const isActive =
    useIsFocused() && Platform.OS === 'android' && Boolean(onBack);
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
