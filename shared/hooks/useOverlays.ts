import { createContext, use, type ReactElement } from 'react';

import { requireValue } from '@/shared/utils/assert';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface DialogOptions {
  title: string;
  message: string;
  /** The first action is the emphasised one. Each closes the dialog. */
  actions: DialogAction[];
  cancelLabel?: string;
}

export interface Overlays {
  /**
   * Shows an element that renders a `Sheet`. Its props are fixed when it opens, so it reads
   * changing data through hooks and owns the state of its inputs.
   */
  openSheet: (sheet: ReactElement) => void;
  openDialog: (options: DialogOptions) => void;
}

export interface SheetState {
  isClosing: boolean;
  closeSheet: () => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);
export const SheetContext = createContext<SheetState | null>(null);

export function useOverlays(): Overlays {
  return requireValue(use(OverlaysContext), 'OverlaysContext provider');
}

/** Returns the state of the sheet that contains the calling component. */
export function useSheet(): SheetState {
  return requireValue(use(SheetContext), 'SheetContext provider');
}
