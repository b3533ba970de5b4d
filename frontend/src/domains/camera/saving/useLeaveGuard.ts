import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { askToConfirm } from '@/components/ui';

/** Asks before the screen is left, by any way, while it holds work that is not saved. */
export function useLeaveGuard(unsaved: boolean, onLeave: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const leave = await askToConfirm({
      title: 'Leave without saving?',
      message: 'What you have captured here will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      danger: true,
    });
    if (!leave) return;
    onLeave();
    navigation.dispatch(data.action);
  });
}
