import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useTimer } from '@/features/common/hooks/useTimer';
import { TIMER_BAR_HEIGHT } from '@/features/focus/TimerBar';
import { ERROR_TOASTER_ID } from '@/shared/components/overlays/toast';
import { sizes, spacing } from '@/shared/theme/tokens';

import { TAB_BAR_HEIGHT } from './TabBar';

const FOOTER_HEIGHT = 68;
const TIMER_CONTROLS_HEIGHT = 164;

interface ToastHostProps {
  routeName: string | undefined;
}

/** Shows confirmations above the keyboard and the screen's bottom controls, and below sheets. */
export function ToastHost({ routeName = 'Tasks' }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTimerBar = useTimer().timer.status !== 'idle';
  const barsHeight = TAB_BAR_HEIGHT + (hasTimerBar ? TIMER_BAR_HEIGHT : 0);
  const barsAndButtonHeight = barsHeight + spacing.lg + sizes.floatingButton;
  const controlHeights: Record<string, number> = {
    Tasks: barsAndButtonHeight,
    Board: barsHeight,
    Calendar: barsHeight,
    Focus: TAB_BAR_HEIGHT + TIMER_CONTROLS_HEIGHT,
    Habits: barsAndButtonHeight,
    Reports: barsHeight,
    TaskDetail: FOOTER_HEIGHT,
  };
  const controlsTop = Math.max(insets.bottom, spacing.sm) + (controlHeights[routeName] ?? 0);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = Math.max(controlsTop, keyboardHeight) + spacing.md;

  return (
    <Toaster
      position="bottom-center"
      offset={offset}
      gap={spacing.sm}
      visibleToasts={2}

      fullWindowOverlay={false}
    />
  );
}

/** Shows errors at the top, where neither a sheet nor the keyboard hides them. */
export function ErrorToastHost(): ReactElement {
  return (
    <Toaster
      id={ERROR_TOASTER_ID}
      position="top-center"
      visibleToasts={1}
      fullWindowOverlay={false}
    />
  );
}
