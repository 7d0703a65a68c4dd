import { colord } from 'colord';
import * as fc from 'fast-check';

import { getLowestContrast } from '@/shared/theme/color';
import { THEME_PALETTES } from '@/shared/theme/palettes';
import { createTheme } from '@/shared/theme/theme';
import { DEFAULT_THEME_SETTINGS, THEME_IDS } from '@/shared/types/settings';

const PRESETS = THEME_IDS.flatMap((themeId) => [
  [themeId, 'light'],
  [themeId, 'dark'],
]);

function getLowestTextContrast({ colors }) {
  const textColors = [
    colors.text,
    colors.textMuted,
    colors.accent,
    ...Object.values(colors.priorityText),
    ...Object.values(colors.swatches),
  ];
  const surfaces = [colors.background, colors.card, colors.raised];
  return Math.min(
    colord(colors.onAccent).contrast(colors.accent),
    ...textColors.map((color) => getLowestContrast(color, surfaces)),
  );
}

test.each(PRESETS)('text in the %s %s theme has a contrast of at least 4.5', (themeId, scheme) => {
  expect(
    getLowestTextContrast(createTheme({ ...DEFAULT_THEME_SETTINGS, themeId }, scheme)),
  ).toBeGreaterThanOrEqual(4.5);
});

test.each(PRESETS)(
  'the %s %s theme uses its surfaces and accent without adjustment',
  (themeId, scheme) => {
    const { colors } = createTheme({ ...DEFAULT_THEME_SETTINGS, themeId }, scheme);

    expect(colors).toMatchObject(THEME_PALETTES[themeId][scheme]);
  },
);

test('text has a contrast of at least 4.5 with any custom colours', () => {
  const channel = fc.integer({ min: 0, max: 255 });
  const color = fc
    .record({ r: channel, g: channel, b: channel })
    .map((rgb) => colord({ ...rgb }).toHex());

  fc.assert(
    fc.property(color, color, fc.boolean(), (accent, background, trueBlack) => {
      const theme = createTheme(
        { ...DEFAULT_THEME_SETTINGS, customColors: { accent, background }, trueBlack },
        'light',
      );

      expect(getLowestTextContrast(theme)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('true black overrides the light scheme and a custom background', () => {
  const theme = createTheme(
    {
      themeId: 'green',
      colorScheme: 'light',
      customColors: { accent: '#336699', background: '#FFEECC' },
      trueBlack: true,
    },
    'light',
  );

  expect(theme).toMatchObject({
    scheme: 'dark',
    hasSky: false,
    colors: { background: '#000000', card: '#000000' },
  });
});
