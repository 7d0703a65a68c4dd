import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, type IconName } from '@/shared/components/Icon';
import { applyOpacity } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { motion } from '@/shared/theme/tokens';

const COMMIT_DISTANCE = 80;

interface SwipeAction {
  icon: IconName;
  color: string;
  onCommit: () => void;
}

interface SwipeRowProps {
  testID: string;
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  children: ReactNode;
}

/** Commits an action when released past 80 points. It never stays open, so lists can recycle it. */
export function SwipeRow({ testID, rightSwipe, leftSwipe, children }: SwipeRowProps): ReactElement {
  const offset = useSharedValue(0);
  // The panels mount on the first swipe, which keeps a list of untouched rows cheap to render.
  const [hasPanels, setHasPanels] = useState(false);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const commitSwipe = (distance: number): void =>
    (distance > 0 ? rightSwipe : leftSwipe).onCommit();

  const panGesture = usePanGesture({
    testID,
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setHasPanels, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offset.set(withTiming(0, { duration: motion.fadeMs }));
      if (!canceled && Math.abs(translationX) >= COMMIT_DISTANCE)
        scheduleOnRN(commitSwipe, translationX);
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View testID={testID} collapsable={false} style={styles.container}>
        {hasPanels && <SwipePanel action={rightSwipe} edge="left" offset={offset} />}
        {hasPanels && <SwipePanel action={leftSwipe} edge="right" offset={offset} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

interface SwipePanelProps {
  action: SwipeAction;
  edge: 'left' | 'right';
  offset: SharedValue<number>;
}

function SwipePanel({ action: { icon, color }, edge, offset }: SwipePanelProps): ReactElement {
  const direction = edge === 'left' ? 1 : -1;
  const panelStyle = useAnimatedStyle(() => {
    const width = Math.max(0, offset.get() * direction);
    // The step at the commit distance shows that a release now commits.
    return {
      width,
      opacity: width >= COMMIT_DISTANCE ? 1 : clamp(width / COMMIT_DISTANCE, 0, 0.55),
    };
  });

  return (
    <Animated.View
      style={[
        layout.center,
        styles.panel,
        { [edge]: 0, backgroundColor: applyOpacity(color, 0.2) },
        panelStyle,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  panel: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
