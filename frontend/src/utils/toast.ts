import Toast from 'react-native-toast-message';

export type ToastAction = { label: string; onPress: () => void };

export function showToast({
  message,
  action,
}: {
  message: string;
  action?: ToastAction;
}): void {
  Toast.show({
    type: 'snackbar',
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 4000,
  });
}

export function hideToast(): void {
  Toast.hide();
}
