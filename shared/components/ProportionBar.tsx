import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/shared/hooks/useTheme';
import { motion, radii } from '@/shared/theme/tokens';

interface ProportionBarProps {
  /** From 0 to 1. The bar is decorative, so adjacent text must state the value. */
  fraction: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProportionBar({ fraction, color, style }: ProportionBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = useDerivedValue(() =>
    withTiming(fraction * 100, { duration: motion.transitionMs }),
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }, style]}>
      <Animated.View style={[styles.bar, { backgroundColor: color ?? colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
});
