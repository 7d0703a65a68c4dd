import type { IconName } from '@/shared/components/Icon';
import { showToastMessage } from '@/shared/components/overlays/toast';

import { useRunMutation, type Write } from './useRunMutation';

type ShowUndoToast = (icon: IconName, message: string, undoChange: Write<unknown>) => void;

export function useUndoToast(): ShowUndoToast {
  const runMutation = useRunMutation();
  return (icon, message, undoChange) =>
    showToastMessage({
      icon,
      message,
      action: { label: 'Undo', onPress: () => runMutation(undoChange) },
    });
}
