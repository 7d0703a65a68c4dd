import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** The hue of the icon tile. Defaults to the accent. */
  color?: string;
  isDestructive?: boolean;
}

interface ListRowProps
  extends ListRowContent, Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row with a tinted icon tile, for settings, menus and pickers. */
export function ListRow({
  label,
  description,
  icon,
  color,
  isDestructive,
  value,
  accessory,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const hue = isDestructive ? colors.danger : (color ?? colors.accent);

  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      accessibilityHint={description}
      style={styles.row}
      onPress={() => onPress()}
      {...touchableProps}
    >
      {icon && (
        <View style={[layout.center, styles.tile, getTintStyle(hue)]}>
          <Icon name={icon} size={16} color={hue} />
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="label" color={isDestructive ? colors.danger : undefined} numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="metadata" weight="regular" isMuted>
            {description}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>
        {value !== undefined && (
          <Text variant="control" weight="medium" isMuted>
            {value}
          </Text>
        )}
        {accessory === undefined ? <Icon name="chevron-right" size={16} /> : accessory}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  tile: { width: 30, height: 30, borderRadius: 9 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
