import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii } from '@/shared/theme/tokens';
import { formatInteger } from '@/shared/utils/format';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Pick<TouchableProps, 'role'> {
  label: string;
  /** Shown after the label unless it is 0. */
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function Pill({ label, count = 0, isSelected, ...touchableProps }: PillProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? colors.onAccent : colors.text;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={4}
      style={[
        layout.row,
        styles.pill,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
      {...touchableProps}
    >
      <Text variant="control" color={textColor} isFixedSize>
        {label}
      </Text>
      {count > 0 && (
        <Text variant="control" weight="medium" color={textColor} isFixedSize isTabular>
          {formatInteger(count)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { height: 36, paddingHorizontal: 14, borderRadius: radii.full, borderWidth: 1 },
});
