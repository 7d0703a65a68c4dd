import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useCurrentTime } from '@/shared/hooks/useClock';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useTheme } from '@/shared/hooks/useTheme';
import { blendColors } from '@/shared/theme/color';
import type { LocalTime } from '@/shared/types/time';
import { splitLocalTime } from '@/shared/utils/dates';

const WIDTH = 250;
const HEIGHT = 110;
const SUNRISE_HOUR = 6;
const DAYLIGHT_HOURS = 13;

const HILLS = [
  {
    path: 'M0 110C40 96 58 50 88 50c26 0 38 20 62 18s44-38 74-38c10 0 18 2 26 6v74Z',
    accentAmount: 0.15,
  },
  { path: 'M30 110C70 96 96 72 128 72c20 0 34 5 50 3 24-3 44-19 72-17v52Z', accentAmount: 0.27 },
  { path: 'M70 110c34-10 56-22 84-22 20 0 34 4 52 3s30-5 44-6v25Z', accentAmount: 0.42 },
];

/** The header's sky and hills, with the sun or the moon on an arc that follows the time of day. */
export function HeaderLandscape(): ReactElement {
  const { colors, hasSky } = useTheme();
  const scale = useIsNarrowWindow() ? 0.75 : 1;
  const { isDay, x, y } = getSkyPosition(useCurrentTime());

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {hasSky && (
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="headerSky" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={isDay ? colors.sky : colors.nightSky} />
              <Stop offset="1" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#headerSky)" />
        </Svg>
      )}
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={styles.hills}
      >
        <Defs>
          <LinearGradient id="headerFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.72" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.99" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <G transform={`translate(${x} ${y})`} fill={isDay ? colors.sun : colors.moon}>
          <Circle r={isDay ? 32 : 26} opacity={isDay ? 0.2 : 0.12} />
          {isDay ? <Circle r={20} /> : <Path d="M15 3A15 15 0 1 1-3-15 13 13 0 0 0 15 3Z" />}
        </G>
        {HILLS.map(({ path, accentAmount }) => (
          <Path
            key={path}
            d={path}
            fill={blendColors(colors.background, colors.accent, accentAmount)}
          />
        ))}
        <Rect width={WIDTH} height={HEIGHT} fill="url(#headerFade)" />
      </Svg>
    </View>
  );
}

function getSkyPosition(time: LocalTime): { isDay: boolean; x: number; y: number } {
  const { hour, minute } = splitLocalTime(time);
  const hoursSinceSunrise = (hour + minute / 60 - SUNRISE_HOUR + 24) % 24;
  const isDay = hoursSinceSunrise < DAYLIGHT_HOURS;
  const progress = isDay
    ? hoursSinceSunrise / DAYLIGHT_HOURS
    : (hoursSinceSunrise - DAYLIGHT_HOURS) / (24 - DAYLIGHT_HOURS);
  return {
    isDay,
    x: 140 + progress * 50,
    y: 52 - progress * 10 - Math.sin(progress * Math.PI) * 6,
  };
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', right: 0, bottom: 0 },
});
