// Every colour parameter is an opaque `#RRGGBB` string.
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;

const TINT_FILL_OPACITY = 0.12;
const TINT_BORDER_OPACITY = 0.28;
const CARD_FILL_OPACITY = 0.07;
const LIGHTNESS_STEP_COUNT = 100;

interface TintStyle {
  backgroundColor: string;
  borderColor: string;
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toHex();
}

/** Returns the fill and border of a badge, tile or selected chip whose content has `color`. */
export function getTintStyle(color: string): TintStyle {
  return {
    backgroundColor: applyOpacity(color, TINT_FILL_OPACITY),
    borderColor: applyOpacity(color, TINT_BORDER_OPACITY),
  };
}

/** A lighter tint, for a whole card. */
export function getCardTintStyle(color: string): TintStyle {
  return { ...getTintStyle(color), backgroundColor: applyOpacity(color, CARD_FILL_OPACITY) };
}

/** Returns the opaque result of drawing `foreground` at `opacity` over `background`. */
export function blendColors(background: string, foreground: string, opacity: number): string {
  const bottom = colord(background).toRgb();
  const top = colord(foreground).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    bottom[channel] + (top[channel] - bottom[channel]) * opacity;
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

/** True if white text has more contrast on `color` than black text. */
export function isDarkColor(color: string): boolean {
  return colord(color).luminance() < 0.18;
}

/** Returns the lowest contrast of `textColor` on `surfaces` and on its own tint over each. */
export function getLowestContrast(textColor: string, surfaces: string[]): number {
  const tints = surfaces.map((surface) => blendColors(surface, textColor, TINT_FILL_OPACITY));
  return Math.min(...[...surfaces, ...tints].map((surface) => colord(textColor).contrast(surface)));
}

/** Changes the lightness of `color` by the least amount that satisfies `isAcceptable`. */
export function adjustLightness(
  color: string,
  direction: 'lighten' | 'darken',
  isAcceptable: (candidate: string) => boolean,
): string {
  let candidate = color;
  for (let step = 1; step <= LIGHTNESS_STEP_COUNT && !isAcceptable(candidate); step += 1) {
    const amount = step / LIGHTNESS_STEP_COUNT;
    candidate = colord(color)
      .lighten(direction === 'lighten' ? amount : -amount)
      .toHex();
  }
  return candidate;
}
