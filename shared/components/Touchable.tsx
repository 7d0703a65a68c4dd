import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/shared/theme/tokens';

const AnimatedTouchable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  'aria-label': string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it requires a label and shrinks while pressed. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  // A native-driver value costs nothing until it animates, which matters with hundreds of controls.
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  const animateScale = (toValue: number): void => {
    if (isMotionReduced) scale.setValue(toValue);
    else Animated.spring(scale, { ...motion.spring, toValue, useNativeDriver: true }).start();
  };

  return (
    <AnimatedTouchable
      role={role}
      style={[
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
        style,
        { transform: [{ scale }] },
      ]}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      {...pressableProps}
    />
  );
}
