import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { Field, type FieldProps } from '@/shared/components/Field';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, sizes } from '@/shared/theme/tokens';
import { getOrderedWeekdays } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

interface WeekdayPickerProps extends Pick<FieldProps, 'hint' | 'error'> {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  weekdays,
  hint,
  error,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { colors } = useTheme();
  const { weekStart } = useSettings();

  return (
    <Field label="Days" hint={hint} error={error}>
      <View style={styles.row}>
        {getOrderedWeekdays(weekStart).map((weekday) => {
          const isChecked = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isChecked}
              hitSlop={3}
              style={[
                layout.center,
                styles.day,
                { backgroundColor: isChecked ? colors.accent : colors.raised },
              ]}
              onPress={() =>
                onChange(
                  isChecked
                    ? weekdays.filter((other) => other !== weekday)
                    : [...weekdays, weekday].sort(),
                )
              }
            >
              <Text
                variant="control"
                color={isChecked ? colors.onAccent : colors.textMuted}
                isFixedSize
              >
                {formatWeekday(weekday).slice(0, 2)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, height: sizes.touchTarget, borderRadius: radii.control },
});
