import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { useSettings } from '@/features/common/hooks/useSettings';
import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { changePreferences, hexColorSchema } from '@/services/settings/settings.service';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TextField } from '@/shared/components/TextField';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { THEME_PALETTES } from '@/shared/theme/palettes';
import { radii, spacing } from '@/shared/theme/tokens';
import type { CustomColors } from '@/shared/types/settings';

import { ThemeSample } from './ThemeSample';

const COLOR_ROLES = ['accent', 'background'] as const;
const ROLE_NAMES = { accent: 'Accent', background: 'Background' };

export function CustomColorsSheet(): ReactElement {
  const settings = useSettings();
  const { accent, background } = THEME_PALETTES[settings.themeId][useTheme().scheme];
  const { values, isDirty, setValues, submitForm } = useSheetForm(
    settings.customColors ?? { accent, background },
  );
  const [role, setRole] = useState<keyof CustomColors>('accent');
  // The picker animates to each new `value`, so its own changes are not passed back to it.
  const [pickerColor, setPickerColor] = useState(values.accent);
  // Typed text that is not a colour yet.
  const [invalidText, setInvalidText] = useState<string>();

  const selectRole = (nextRole: keyof CustomColors): void => {
    setRole(nextRole);
    setPickerColor(values[nextRole]);
    setInvalidText(undefined);
  };

  const selectColor = (color: string): void => {
    setValues({ [role]: color.toUpperCase() });
    setInvalidText(undefined);
  };

  const typeColor = (text: string): void => {
    if (!hexColorSchema.safeParse(text).success) return setInvalidText(text);
    selectColor(text);
    setPickerColor(text);
  };

  const saveColors = (customColors: CustomColors | null): void =>
    submitForm((dependencies) => changePreferences(dependencies, { customColors }));

  return (
    <Sheet title="Custom colours" hasUnsavedChanges={isDirty} hasDraggableContent>
      <ThemeSample settings={{ ...settings, customColors: values }} />
      <SegmentedControl
        label="Colour to change"
        values={COLOR_ROLES}
        valueLabels={ROLE_NAMES}
        selectedValue={role}
        onSelect={selectRole}
      />
      <TextField
        label="Colour code"
        isLabelHidden
        autoCapitalize="characters"
        autoCorrect={false}
        hint={
          settings.trueBlack
            ? 'True black is on, so the background stays black.'
            : 'Colours are adjusted if text would be hard to read.'
        }
        error={
          invalidText === undefined
            ? undefined
            : hexColorSchema.safeParse(invalidText).error?.issues[0]?.message
        }
        value={invalidText ?? values[role]}
        onChangeText={typeColor}
      />
      <ColorPicker
        key={role}
        value={pickerColor}
        boundedThumb
        thumbSize={28}
        sliderThickness={28}
        style={styles.picker}
        onChangeJS={({ hex }) => selectColor(hex)}
        onCompleteJS={({ hex }) => selectColor(hex)}
      >
        <Panel1 style={styles.panel} />
        <HueSlider style={styles.slider} />
      </ColorPicker>
      <View style={layout.row}>
        <Button
          label="Reset"
          variant="outlined"
          style={layout.fill}
          onPress={() => saveColors(null)}
        />
        <Button
          label="Save"
          isDisabled={invalidText !== undefined}
          style={layout.fill}
          onPress={() => saveColors(values)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  panel: { height: 140, borderRadius: radii.card },
  slider: { borderRadius: radii.card },
});
