import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity, blendColors } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import type { CustomColors } from '@/shared/types/settings';

interface ThemeTileProps {
  label: string;
  /** `null` draws an empty tile that invites the user to choose colours. */
  palette: CustomColors | null;
  isSelected: boolean;
  onPress: () => void;
}

export function ThemeTile({ label, palette, isSelected, onPress }: ThemeTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.tile}
      onPress={onPress}
    >
      {palette ? (
        <View
          style={[
            styles.preview,
            {
              backgroundColor: blendColors(palette.background, palette.accent, 0.1),
              borderColor: isSelected ? colors.accent : colors.border,
            },
            isSelected && styles.selected,
          ]}
        >
          <View style={[styles.line, { backgroundColor: palette.accent }]} />
          <View
            style={[
              styles.line,
              styles.shortLine,
              { backgroundColor: applyOpacity(colors.outline, 0.5) },
            ]}
          />
          <View style={[styles.button, { backgroundColor: palette.accent }]} />
        </View>
      ) : (
        <View
          style={[styles.preview, layout.center, styles.unset, { borderColor: colors.outline }]}
        >
          <Icon name="droplet" color={colors.text} />
        </View>
      )}
      <Text variant="badge" isCentered isFixedSize>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '25%', gap: spacing.xs, paddingHorizontal: 5 },
  preview: { gap: 5, height: 52, padding: 11, borderRadius: radii.control, borderWidth: 1 },
  selected: { padding: 10, borderWidth: 2 },
  unset: { borderStyle: 'dashed' },
  line: { width: '66%', height: 5, borderRadius: radii.full },
  shortLine: { width: '44%' },
  button: { position: 'absolute', right: 7, bottom: 7, width: 16, height: 16, borderRadius: 6 },
});
