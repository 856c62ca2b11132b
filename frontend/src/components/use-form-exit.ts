import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../utils/toast';
import { useLeaveGuard } from './ui';

/** Guards a form's unsaved text, then closes its screen with `doneMessage` once there is one. */
export function useFormExit({
  hasChanges,
  doneMessage,
}: {
  hasChanges: boolean;
  doneMessage: string | false;
}): void {
  const navigation = useNavigation();
  useLeaveGuard(hasChanges && !doneMessage);
  useEffect(() => {
    if (!doneMessage) return;
    showToast({ message: doneMessage });
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  }, [doneMessage, navigation]);
}
