import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, sizes } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 24;
const FILL_TIMING = { duration: 120 };

/** The distance from the edge of the touch target to the circle. */
export const CHECKBOX_INSET = (sizes.touchTarget - DIAMETER) / 2;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Checkbox({ label, isChecked, onPress }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FILL_TIMING),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.5, FILL_TIMING) }],
  }));

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[layout.center, styles.target]}
      onPress={onPress}
    >
      <View style={[styles.circle, styles.ring, { borderColor: colors.outline }]} />
      <Animated.View
        style={[layout.center, styles.circle, { backgroundColor: colors.accent }, fillStyle]}
      >
        <Icon name="check" size={15} color={colors.onAccent} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  circle: { position: 'absolute', width: DIAMETER, height: DIAMETER, borderRadius: radii.full },
  ring: { borderWidth: 1.5 },
});
