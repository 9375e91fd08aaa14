import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/contexts/overlays';
import { formWords } from '@/utils/wording/common';
import { useUnloadWarning } from './use-unload-warning';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: formWords.discardTitle,
    message: formWords.discardMessage,
    confirmLabel: formWords.discard,
    cancelLabel: formWords.keepEditing,
    danger: true,
  });

/** Asks before the screen is left with unsaved input. */
export function useLeaveGuard({ dirty, isSaved }: { dirty: boolean; isSaved?: () => boolean }): void {
  const navigation = useNavigation();
  useUnloadWarning(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    if (isSaved?.() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
