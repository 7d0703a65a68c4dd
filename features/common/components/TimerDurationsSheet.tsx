import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { changePreferences } from '@/services/settings/settings.service';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { layout } from '@/shared/theme/layout';
import type { TimerDurations } from '@/shared/types/focus';
import { parseWholeNumber } from '@/shared/utils/numbers';

export function TimerDurationsSheet(): ReactElement {
  const settings = useSettings();
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    focusMin: String(settings.focusMin),
    shortBreakMin: String(settings.shortBreakMin),
    longBreakMin: String(settings.longBreakMin),
    longBreakEvery: String(settings.longBreakEvery),
  });

  const saveDurations = (): void => {
    const durations = Object.fromEntries(
      Object.entries(values).map(([field, text]) => [field, parseWholeNumber(text)]),
    );
    submitForm((dependencies) => changePreferences(dependencies, durations));
  };

  const renderField = (field: keyof TimerDurations, label: string): ReactElement => (
    <View style={layout.fill}>
      <TextField
        label={label}
        keyboardType="number-pad"
        selectTextOnFocus
        value={values[field]}
        error={errors[field]}
        onChangeText={(text) => setValues({ [field]: text })}
      />
    </View>
  );

  return (
    <Sheet title="Focus timer" hasUnsavedChanges={isDirty}>
      <Text isMuted>
        Lengths are in minutes and apply from the next phase. The long break follows the last round.
      </Text>
      <View style={layout.fieldRow}>
        {renderField('focusMin', 'Focus length')}
        {renderField('shortBreakMin', 'Short break')}
      </View>
      <View style={layout.fieldRow}>
        {renderField('longBreakMin', 'Long break')}
        {renderField('longBreakEvery', 'Rounds')}
      </View>
      <Button label="Save" onPress={saveDurations} />
    </Sheet>
  );
}
