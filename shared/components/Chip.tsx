import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  icon: IconName;
  /** `applied` shows a value that a press removes; `proposed` offers to create something. */
  variant: 'applied' | 'available' | 'proposed';
  /** The hue of an applied chip. Defaults to the accent. */
  color?: string;
  onPress: () => void;
}

export function Chip({ label, icon, variant, color, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isApplied = variant === 'applied';
  const contentColor = isApplied ? (color ?? colors.accent) : colors.text;

  return (
    <Touchable
      aria-label={isApplied ? `Remove ${label}` : label}
      hitSlop={4}
      style={[
        styles.chip,
        isApplied && getTintStyle(contentColor),
        variant === 'available' && { backgroundColor: colors.card, borderColor: colors.border },
        variant === 'proposed' && { borderColor: colors.outline, borderStyle: 'dashed' },
      ]}
      onPress={onPress}
    >
      <Icon name={icon} size={14} color={contentColor} />
      <Text
        variant="control"
        weight="medium"
        color={contentColor}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </Text>
      {isApplied && <Icon name="x" size={13} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
