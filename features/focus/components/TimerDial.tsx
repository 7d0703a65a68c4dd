import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTimerReading } from '@/features/focus/hooks/useTimerReading';
import { getPhaseName } from '@/features/focus/timer-display';
import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import type { TimerState } from '@/shared/types/focus';

import { DialCaption } from './DialCaption';

const MIN_DIAMETER = 196;
const MAX_DIAMETER = 296;
const TICK_COUNT = 60;

/** One path segment per tick on a circle of radius 100, clockwise from the top. */
const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, tickIndex) => {
  const angle = (tickIndex / TICK_COUNT) * 2 * Math.PI;
  const getPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${getPoint(tickIndex % 5 === 0 ? 86 : 90)}L${getPoint(98)}`;
});

interface TimerDialProps {
  timer: TimerState;
  color: string;
}

/** Takes the largest diameter that fits the free space in the card. */
export function TimerDial({ timer, color }: TimerDialProps): ReactElement {
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  return (
    <View
      style={[layout.center, styles.container]}
      onLayout={({ nativeEvent }) =>
        setDiameter(Math.min(nativeEvent.layout.width, nativeEvent.layout.height, MAX_DIAMETER))
      }
    >
      <DialTicks timer={timer} color={color} diameter={diameter} />
      <Text variant="overline" color={color} isFixedSize>
        {getPhaseName(timer)}
      </Text>
      <DialDigits timer={timer} diameter={diameter} />
      <DialCaption timer={timer} color={color} />
    </View>
  );
}

function DialTicks({
  timer,
  color,
  diameter,
}: TimerDialProps & { diameter: number }): ReactElement {
  const { colors } = useTheme();
  const litTickCount = Math.ceil(useTimerReading(timer).dialFraction * TICK_COUNT);

  return (
    <Svg
      aria-hidden
      width={diameter}
      height={diameter}
      viewBox="-100 -100 200 200"
      style={styles.ticks}
    >
      <Circle r={77} fill={applyOpacity(color, 0.05)} />
      <Path
        d={TICK_PATHS.slice(litTickCount).join('')}
        stroke={applyOpacity(colors.outline, 0.35)}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path
        d={TICK_PATHS.slice(0, litTickCount).join('')}
        stroke={timer.status === 'paused' ? colors.outline : color}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function DialDigits({ timer, diameter }: { timer: TimerState; diameter: number }): ReactElement {
  const { digits } = useTimerReading(timer);
  const fontSize = Math.round((diameter * 1.06) / digits.length);
  return (
    <Text
      role="timer"
      variant="display"
      isMuted={timer.status === 'paused'}
      isTabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {digits}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_DIAMETER },
  ticks: { position: 'absolute' },
});
