import { useState } from 'react';

import type { TaskGroup } from '@/services/tasks/task-groups';
import { useTimeout } from '@/shared/hooks/useTimeout';
import { motion } from '@/shared/theme/tokens';

/** How long a toggled checkbox shows its new state before its row fades. */
export const CHECKED_DISPLAY_MS = 220;

const TOGGLE_ANIMATION_MS = CHECKED_DISPLAY_MS + motion.fadeMs;

interface HeldRows {
  listKey: string;
  groups: TaskGroup[];
  taskIds: string[];
}

interface ToggleTransition {
  visibleGroups: TaskGroup[];
  togglingTaskIds: string[];
  /** True from a toggle until the remaining rows have moved to their new positions. */
  isTransitioning: boolean;
  startTransition: (taskId: string) => void;
}

/**
 * A toggle is written at once. This holds the previous rows until its animation ends, which also
 * keeps a double tap from reaching the row that moves up.
 */
export function useToggleTransition(
  listKey: string,
  groups: TaskGroup[],
  onRelease: () => void,
): ToggleTransition {
  const [lastHeldRows, setHeldRows] = useState<HeldRows | null>(null);
  const [isTransitioning, setIsTransitioning] = useState(false);
  const heldRows = lastHeldRows?.listKey === listKey ? lastHeldRows : null;
  const visibleGroups = heldRows?.groups ?? groups;
  const togglingTaskIds = heldRows?.taskIds ?? [];

  const releaseRows = (): void => {
    onRelease();
    setHeldRows(null);
  };
  useTimeout(releaseRows, lastHeldRows && TOGGLE_ANIMATION_MS, lastHeldRows);
  useTimeout(
    () => setIsTransitioning(false),
    isTransitioning && !lastHeldRows ? motion.transitionMs : null,
  );

  const startTransition = (taskId: string): void => {
    setHeldRows({ listKey, groups: visibleGroups, taskIds: [...togglingTaskIds, taskId] });
    setIsTransitioning(true);
  };

  return { visibleGroups, togglingTaskIds, isTransitioning, startTransition };
}
