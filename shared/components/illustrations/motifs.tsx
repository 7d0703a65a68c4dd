// Each motif is drawn on a 168 × 120 canvas, between the sky and the foreground hill.
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

export interface MotifColors {
  sun: string;
  paper: string;
  midground: string;
  foreground: string;
}

const LINE = {
  fill: 'none',
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const MOTIFS = {
  valley: ({ sun, midground }) => (
    <G>
      <Circle cx={78} cy={54} r={20} fill={sun} />
      <Path d="M0 62 24 52 70 92 136 34 168 54V120H0Z" fill={midground} />
    </G>
  ),
  week: ({ sun, midground }) => (
    <G>
      <Circle cx={36} cy={62} r={13} fill={sun} />
      <Path
        d="M58 42Q100 12 140 62"
        {...LINE}
        stroke={sun}
        strokeWidth={7}
        strokeDasharray="0.1 18.5"
      />
      <Path d="M0 86Q40 70 84 78T168 70V120H0Z" fill={midground} />
    </G>
  ),
  tray: ({ sun, paper, midground }) => (
    <G>
      <Circle cx={84} cy={50} r={19} fill={sun} />
      <Path d="M44 68 56 46h8l-6 22ZM124 68l-12-22h-8l6 22Z" fill={paper} />
      <Path d="M44 66h22l6 11h24l6-11h22v44H44Z" fill={midground} />
    </G>
  ),
  signpost: ({ sun, paper, midground, foreground }) => (
    <G>
      <Circle cx={126} cy={46} r={14} fill={sun} />
      <Path d="M0 84Q50 66 96 80T168 72V120H0Z" fill={midground} />
      <Path d="M72 24v80" {...LINE} stroke={foreground} />
      <Path d="M54 30h36l9 8-9 8H54ZM90 52H54l-9 8 9 8h36Z" fill={paper} />
    </G>
  ),
  summit: ({ sun, paper, midground, foreground }) => (
    <G>
      <Path d="M10 112 84 48l30 28 16-12 44 48Z" fill={midground} />
      <Path d="M84 48l16 15-9-2-7 7-7-7-10 2Z" fill={paper} />
      <Path d="M84 18h26l-6 8 6 8H84Z" fill={sun} />
      <Path d="M84 18v30" {...LINE} stroke={foreground} strokeWidth={3} />
    </G>
  ),
  columns: ({ sun, paper, midground }) => (
    <G>
      {[34, 69, 104].map((x) => (
        <Rect key={x} x={x} y={28} width={30} height={90} rx={8} fill={midground} />
      ))}
      <Rect x={38} y={33} width={22} height={16} rx={5} fill={paper} />
      <Rect x={38} y={53} width={22} height={16} rx={5} fill={paper} />
      <Rect x={73} y={33} width={22} height={16} rx={5} fill={paper} />
      <Rect x={108} y={33} width={22} height={16} rx={5} fill={sun} />
    </G>
  ),
  calendar: ({ sun, paper, midground, foreground }) => (
    <G>
      <Rect x={48} y={26} width={72} height={86} rx={12} fill={paper} />
      <Path d="M48 46v-8a12 12 0 0 1 12-12h48a12 12 0 0 1 12 12v8Z" fill={midground} />
      <Path d="M68 20v12M100 20v12" {...LINE} stroke={foreground} />
      <Circle cx={84} cy={70} r={13} fill={sun} />
    </G>
  ),
  sprout: ({ sun, midground, foreground }) => (
    <G>
      <Circle cx={44} cy={42} r={13} fill={sun} />
      <Path
        d="M88 62C86 42 100 30 122 30c0 22-12 34-34 32ZM88 78C88 62 76 54 58 56c2 16 12 24 30 22Z"
        fill={midground}
      />
      <Path d="M88 104V70q0-12 16-24M88 80 76 69" {...LINE} stroke={foreground} />
    </G>
  ),
  chart: ({ sun, midground }) => (
    <G>
      <Circle cx={54} cy={40} r={14} fill={sun} />
      {[70, 56, 44, 28].map((y, barIndex) => (
        <Rect key={y} x={38 + barIndex * 25} y={y} width={18} height={90} rx={6} fill={midground} />
      ))}
    </G>
  ),
  lens: ({ sun, paper, midground, foreground }) => (
    <G>
      <Path d="M0 80Q44 68 90 82T168 74V120H0Z" fill={midground} />
      <Circle cx={78} cy={48} r={24} {...LINE} fill={paper} stroke={foreground} strokeWidth={6} />
      <Circle cx={78} cy={48} r={11} fill={sun} />
      <Path d="m96 66 18 18" {...LINE} stroke={foreground} strokeWidth={8} />
    </G>
  ),
  tag: ({ sun, paper, midground }) => (
    <G>
      <Circle cx={120} cy={40} r={14} fill={sun} />
      <Path
        d="M52 28h30l34 34-30 30-34-34Z"
        {...LINE}
        fill={midground}
        stroke={midground}
        strokeWidth={8}
      />
      <Circle cx={67} cy={43} r={6} fill={paper} />
    </G>
  ),
  box: ({ sun, paper, midground }) => (
    <G>
      <Circle cx={112} cy={38} r={16} fill={sun} />
      <Rect x={52} y={52} width={64} height={60} rx={6} fill={midground} />
      <Rect x={46} y={40} width={76} height={16} rx={6} fill={paper} />
      <Path d="M76 70h16" {...LINE} stroke={paper} />
    </G>
  ),
  cloud: ({ sun, paper, midground }) => (
    <G>
      <Circle cx={104} cy={40} r={17} fill={sun} />
      <Path d="M0 88Q44 74 90 86T168 78V120H0Z" fill={midground} />
      <Path d="M56 70a13 13 0 0 1 0-26 21 21 0 0 1 40 0 13 13 0 0 1 6 26Z" fill={paper} />
    </G>
  ),
} satisfies Record<string, (colors: MotifColors) => ReactElement>;

export type MotifName = keyof typeof MOTIFS;
