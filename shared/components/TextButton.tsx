import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={{ left: 8, right: 8 }}
      style={[layout.row, styles.button]}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={colors.accent} />}
      <Text variant="label" color={colors.accent}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget },
});
