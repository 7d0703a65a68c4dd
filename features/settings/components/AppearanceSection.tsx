import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { usePreferenceChange } from '@/features/settings/hooks/usePreferenceChange';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { THEME_PALETTES } from '@/shared/theme/palettes';
import { spacing } from '@/shared/theme/tokens';
import { COLOR_SCHEME_PREFERENCES, THEME_IDS } from '@/shared/types/settings';

import { CustomColorsSheet } from './CustomColorsSheet';
import { ThemeTile } from './ThemeTile';

const SCHEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceSection(): ReactElement {
  const { colors, scheme } = useTheme();
  const { openSheet } = useOverlays();
  const changePreference = usePreferenceChange();
  const { themeId, colorScheme, customColors, trueBlack } = useSettings();

  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        values={COLOR_SCHEME_PREFERENCES}
        valueLabels={SCHEME_NAMES}
        selectedValue={trueBlack ? 'dark' : colorScheme}
        onSelect={(value) =>
          changePreference({ colorScheme: value, trueBlack: trueBlack && value === 'dark' })
        }
      />
      {customColors && !trueBlack && (
        <Text variant="metadata" weight="regular" isMuted>
          Your custom background decides between light and dark.
        </Text>
      )}
      <View role="radiogroup" aria-label="Theme" style={styles.tiles}>
        {THEME_IDS.map((id) => (
          <ThemeTile
            key={id}
            label={THEME_PALETTES[id].label}
            palette={THEME_PALETTES[id][scheme]}
            isSelected={!customColors && id === themeId}
            onPress={() => changePreference({ themeId: id, customColors: null })}
          />
        ))}
        <ThemeTile
          label="Custom"
          palette={customColors && colors}
          isSelected={customColors !== null}
          onPress={() => openSheet(<CustomColorsSheet />)}
        />
      </View>
      <RowGroup>
        <SwitchRow
          icon="moon"
          label="True black"
          color={colors.swatches.violet}
          isOn={trueBlack}
          onChange={(isOn) => changePreference({ trueBlack: isOn })}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -5,
    marginVertical: spacing.xs,
  },
});
