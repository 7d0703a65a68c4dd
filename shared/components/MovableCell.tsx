import { createContext, use, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { motion } from '@/shared/theme/tokens';

const MOVE_TRANSITION = LinearTransition.duration(motion.fadeMs);

/** Must be false while the list scrolls, or recycled cells would slide across the screen. */
export const CellAnimationContext = createContext(false);

/** A FlashList `CellRendererComponent` that slides to its new position. */
export function MovableCell({ index, ...viewProps }: ViewProps & { index: number }): ReactElement {
  return (
    <Animated.View
      layout={use(CellAnimationContext) ? MOVE_TRANSITION : undefined}
      {...viewProps}
    />
  );
}
