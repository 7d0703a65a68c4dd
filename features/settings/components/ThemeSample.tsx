import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { createTheme } from '@/shared/theme/theme';
import { radii, spacing } from '@/shared/theme/tokens';
import type { ThemeSettings } from '@/shared/types/settings';

interface ThemeSampleProps {
  settings: ThemeSettings;
}

/** Shows the colours that `settings` would give, after adjustment for contrast. */
export function ThemeSample({ settings }: ThemeSampleProps): ReactElement {
  const { colors } = createTheme(useDeferredValue(settings), useTheme().scheme);
  return (
    <Card aria-hidden style={[layout.row, styles.card, { backgroundColor: colors.background }]}>
      <View style={layout.fill}>
        <Text variant="overline" color={colors.accent} isFixedSize>
          Preview
        </Text>
        <Text variant="heading" color={colors.text} isFixedSize>
          Today
        </Text>
        <Text variant="metadata" color={colors.textMuted} isFixedSize>
          This is how text will look.
        </Text>
      </View>
      <View style={[layout.center, styles.button, { backgroundColor: colors.accent }]}>
        <Icon name="plus" size={22} color={colors.onAccent} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: { width: 46, height: 46, borderRadius: radii.card },
});
