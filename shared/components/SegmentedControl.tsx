import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { motion, radii, sizes } from '@/shared/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const compactVariant = useIsNarrowWindow() ? 'caption' : 'metadata';
  const selectedIndex = values.indexOf(selectedValue);
  const animatedIndex = useDerivedValue(() => withSpring(selectedIndex, motion.spring));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedIndex.get() * 100}%` }],
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.raised }]}
    >
      <Animated.View style={[styles.thumbSlot, { width: `${100 / values.length}%` }, thumbStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.accent }]} />
      </Animated.View>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={valueLabels[value]}
          aria-checked={value === selectedValue}
          style={[layout.center, styles.segment]}
          onPress={() => onSelect(value)}
        >
          <Text
            variant={values.length > 3 ? compactVariant : 'control'}
            weight="semibold"
            color={value === selectedValue ? colors.onAccent : colors.textMuted}
            isFixedSize
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {valueLabels[value]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control + THUMB_INSET },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: radii.control },
  segment: { flex: 1, height: sizes.touchTarget },
});
