import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { space, useAppTheme } from '../../styles';
import { type ButtonProps, PrimaryButton } from './buttons';

/** Leave this much under a list, so that its last row clears a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** How many are in view, so that a toast can sit above them. */
export const useFloatingButtonCount = create(() => 0);

function countWhileInView(): () => void {
  useFloatingButtonCount.setState((count) => count + 1);
  return () => useFloatingButtonCount.setState((count) => count - 1);
}

export function FloatingButton(props: ButtonProps): ReactNode {
  const { shadows } = useAppTheme();
  useFocusEffect(countWhileInView);
  return (
    <PrimaryButton
      {...props}
      style={[styles.button, { boxShadow: shadows.floating }, props.style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    paddingRight: 20,
    borderRadius: 16,
  },
});
