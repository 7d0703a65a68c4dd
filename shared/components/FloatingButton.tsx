import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const { colors } = useTheme();
  const boxShadow = `0 6px 16px ${applyOpacity(colors.accent, 0.32)}`;
  return (
    <Touchable
      aria-label={label}
      style={[layout.center, styles.button, { backgroundColor: colors.accent, boxShadow }]}
      onPress={() => onPress()}
    >
      <Icon name="plus" size={26} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.largeCard,
  },
});
