import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined';
  /** Defaults to the accent. */
  color?: string;
  isCompact?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with an activity indicator and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  color,
  isCompact,
  isDestructive,
  isDisabled,
  isBusy,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hue = isDestructive ? colors.danger : (color ?? colors.accent);
  const isFilled = variant === 'filled';
  const iconColor = isFilled ? colors.onAccent : hue;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFilled
          ? { backgroundColor: hue, borderColor: hue }
          : { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      onPress={isBusy ? undefined : () => onPress()}
    >
      {isBusy ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        icon && <Icon name={icon} size={16} color={iconColor} />
      )}
      <Text
        variant={isCompact ? 'control' : 'rowTitle'}
        color={isFilled || isDestructive ? iconColor : colors.text}
        isCentered
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, gap: 6 },
});
