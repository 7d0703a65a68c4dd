import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useOverlays } from '@/shared/hooks/useOverlays';

/** Asks before the screen closes while `errorMessage` keeps typed text from being saved. */
export function useUnsavedTextGuard(errorMessage: string | undefined): void {
  const navigation = useNavigation();
  const { openDialog } = useOverlays();

  usePreventRemove(errorMessage !== undefined, ({ data }) =>
    openDialog({
      title: 'Some text isn’t saved',
      message: errorMessage ?? '',
      actions: [
        { label: 'Discard', isDestructive: true, onPress: () => navigation.dispatch(data.action) },
      ],
      cancelLabel: 'Keep editing',
    }),
  );
}
