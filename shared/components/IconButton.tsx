import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, sizes } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'outlined' | 'raised' | 'tile' | 'tinted' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: IconButtonVariant;
  color?: string;
  /** The visible diameter. The touch target is never below 44. */
  size?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  size = 40,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = color ?? (variant === 'plain' ? colors.textMuted : colors.text);
  const variantStyles: Record<IconButtonVariant, ViewStyle> = {
    outlined: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
    raised: { backgroundColor: colors.raised },
    tile: { backgroundColor: colors.raised, borderRadius: radii.control },
    tinted: getTintStyle(iconColor),
    plain: {},
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size / 2 },
        variantStyles[variant],
      ]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={size > sizes.touchTarget ? 20 : 18} color={iconColor} />
    </Touchable>
  );
}
