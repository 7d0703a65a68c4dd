import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  OverlaysContext,
  SheetContext,
  type DialogOptions,
  type Overlays,
} from '@/shared/hooks/useOverlays';
import { useTimeout } from '@/shared/hooks/useTimeout';
import { layout } from '@/shared/theme/layout';
import { motion } from '@/shared/theme/tokens';

import { MessageDialog } from './MessageDialog';

interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

/**
 * Draws the stack of open sheets, and then the dialog, above `children`. They are ordinary
 * descendants, not portals, so every context above this provider reaches them.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const lastSheetId = useRef(0);

  const overlays: Overlays = {
    openSheet: (element) => {
      Keyboard.dismiss();
      lastSheetId.current += 1;
      const entry = { id: lastSheetId.current, element, isClosing: false };
      setSheets((entries) => [...entries, entry]);
    },
    openDialog: (options) => {
      Keyboard.dismiss();
      setDialog(options);
    },
  };

  const closeSheet = ({ id, isClosing }: SheetEntry): void => {
    if (isClosing) return;
    Keyboard.dismiss();
    setSheets((entries) =>
      entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  };

  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  return (
    <OverlaysContext value={overlays}>
      <View
        aria-hidden={topSheet !== undefined || dialog !== null}
        collapsable={false}
        style={layout.fill}
      >
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetLayer
          key={sheet.id}
          sheet={sheet}
          isCovered={sheet !== topSheet || dialog !== null}
          onClose={() => closeSheet(sheet)}
          onClosed={() => setSheets((entries) => entries.filter(({ id }) => id !== sheet.id))}
        />
      ))}
      {dialog && <MessageDialog {...dialog} onClose={() => setDialog(null)} />}
    </OverlaysContext>
  );
}

interface SheetLayerProps {
  sheet: SheetEntry;
  isCovered: boolean;
  onClose: () => void;
  onClosed: () => void;
}

function SheetLayer({
  sheet: { element, isClosing },
  isCovered,
  onClose,
  onClosed,
}: SheetLayerProps): ReactElement {
  // A timeout, because a sheet that closes before its first layout reports no animation end.
  useTimeout(onClosed, isClosing ? motion.transitionMs : null);
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      // While closing, the layer absorbs the second tap of a double tap.
      pointerEvents={isClosing ? 'box-only' : 'auto'}
      style={StyleSheet.absoluteFill}
    >
      <SheetContext value={{ isClosing, closeSheet: onClose }}>{element}</SheetContext>
    </View>
  );
}
