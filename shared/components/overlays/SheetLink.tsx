import type { ReactElement } from 'react';

import { TextButton } from '@/shared/components/TextButton';
import { useSheet } from '@/shared/hooks/useOverlays';

interface SheetLinkProps {
  label: string;
  onPress: () => void;
}

/** A header action that closes its sheet before it calls `onPress`. */
export function SheetLink({ label, onPress }: SheetLinkProps): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <TextButton
      label={label}
      onPress={() => {
        closeSheet();
        onPress();
      }}
    />
  );
}
