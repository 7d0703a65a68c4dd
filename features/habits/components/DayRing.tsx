import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { isGoalMet } from '@/services/habits/streaks';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { motion } from '@/shared/theme/tokens';
import type { HabitDay } from '@/shared/types/habit';

const DIAMETER = 32;
const CENTER = DIAMETER / 2;
const STROKE_WIDTH = 3;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedArc = Animated.createAnimatedComponent(Circle);

interface DayRingProps {
  day: HabitDay;
  label: string;
  color: string;
}

/** A filled circle for a met goal, an arc for a partial count, and no ring on a day off. */
export function DayRing({ day, label, color }: DayRingProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const isDone = isGoalMet(day);
  const hasRing = day.count > 0 || (day.isScheduled && !day.isBeforeStart && day.date <= today);

  return (
    <View style={[layout.center, styles.container]}>
      {hasRing && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            isDone
              ? { backgroundColor: color, borderColor: color }
              : { borderColor: applyOpacity(color, 0.22) },
          ]}
        />
      )}
      {day.count > 0 && !isDone && (
        <ProgressArc fraction={day.count / day.goalCount} color={color} />
      )}
      <Text
        variant="badge"
        color={isDone ? colors.onAccent : undefined}
        isMuted={day.date !== today}
        isFixedSize
      >
        {label}
      </Text>
    </View>
  );
}

function ProgressArc({ fraction, color }: { fraction: number; color: string }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - fraction), { duration: motion.transitionMs }),
  }));
  return (
    <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
      <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        <AnimatedArc
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER },
  ring: { borderRadius: CENTER, borderWidth: STROKE_WIDTH },
});
