import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components/Text';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { SettingsButton } from './SettingsButton';

interface TabHeaderProps {
  overline: string | ReactElement;
  title: string;
  /** Drawn before the Settings button. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: TabHeaderProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const insets = useSafeAreaInsets();

  return (
    <View style={[layout.row, styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titles}>
        {typeof overline === 'string' ? (
          <Text variant="overline" color={colors.accent} isFixedSize numberOfLines={1}>
            {overline}
          </Text>
        ) : (
          overline
        )}
        <Text role="heading" variant={isNarrow ? 'title' : 'screenTitle'} isFixedSize>
          {title}
        </Text>
      </View>
      {children}
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  titles: { flexGrow: 1 },
});
