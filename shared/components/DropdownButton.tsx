import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii } from '@/shared/theme/tokens';

import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DropdownButtonProps {
  /** Names the choice for screen readers, as in "Workspace". */
  label: string;
  value: string;
  dotColor?: string;
  onPress: () => void;
}

export function DropdownButton({
  label,
  value,
  dotColor,
  onPress,
}: DropdownButtonProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      hitSlop={2}
      style={[
        styles.button,
        isNarrow && styles.narrowButton,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
      onPress={onPress}
    >
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <Text
        variant={isNarrow ? 'badge' : 'control'}
        isFixedSize
        numberOfLines={1}
        style={layout.shrink}
      >
        {value}
      </Text>
      <Icon name="chevron-down" size={isNarrow ? 12 : 16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    height: 40,
    paddingLeft: 14,
    paddingRight: 12,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  narrowButton: { gap: 3, paddingLeft: 10, paddingRight: 6 },
});
