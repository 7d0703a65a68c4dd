import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/shared/hooks/useTheme';
import { blendColors } from '@/shared/theme/color';

import { MOTIFS, type MotifColors, type MotifName } from './motifs';

const WIDTH = 168;
const HEIGHT = 120;

interface IllustrationProps {
  motif: MotifName;
  scale: number;
}

export function Illustration({ motif, scale }: IllustrationProps): ReactElement {
  const { colors, scheme } = useTheme();
  const clipId = useId();
  const motifColors: MotifColors = {
    sun: colors.sun,
    paper: scheme === 'dark' ? blendColors(colors.sky, colors.text, 0.72) : colors.card,
    midground: blendColors(colors.background, colors.accent, 0.36),
    foreground: blendColors(colors.background, colors.accent, 0.7),
  };

  return (
    <Svg
      aria-hidden
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={WIDTH} height={HEIGHT} rx={HEIGHT / 2} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.sky} />
        {MOTIFS[motif](motifColors)}
        <Path d="M0 98Q30 84 66 94T128 94 168 90V120H0Z" fill={motifColors.foreground} />
      </G>
    </Svg>
  );
}
