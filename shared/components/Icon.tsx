import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/hooks/useTheme';

export type IconName = ComponentProps<typeof Feather>['name'];

// Playback controls are solid by convention, and Feather has only outlines.
const SOLID_PATHS: Partial<Record<IconName, string>> = {
  play: 'M6 4 20 12 6 20Z',
  pause: 'M6 4h3v16H6ZM15 4h3v16h-3Z',
  square: 'M5 5h14v14H5Z',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 18, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = color ?? colors.textMuted;
  const solidPath = SOLID_PATHS[name];
  if (!solidPath) return <Feather aria-hidden name={name} size={size} color={iconColor} />;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={solidPath}
        fill={iconColor}
        stroke={iconColor}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
