import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SettingsButton } from '@/features/common/components/SettingsButton';
import { WorkspaceSwitcher } from '@/features/workspaces/components/WorkspaceSwitcher';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { formatFullDay } from '@/shared/utils/format';

import { HeaderLandscape } from './HeaderLandscape';

/** The height below the status bar, at the default text size. */
export const TASKS_HEADER_HEIGHT = 135;

interface TasksHeaderProps {
  title: string;
  subtitle: string;
  onHeightChange: (height: number) => void;
}

export function TasksHeader({ title, subtitle, onHeightChange }: TasksHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const today = useToday();

  return (
    <View style={{ paddingTop: insets.top }}>
      <HeaderLandscape />
      <View
        style={styles.content}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <View style={[layout.row, styles.controls]}>
          <WorkspaceSwitcher />
          <View style={layout.fill} />
          <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
          <SettingsButton />
        </View>
        <Text variant="overline" color={colors.accent} isFixedSize>
          {formatFullDay(today)}
        </Text>
        <Text role="heading" variant="display" isFixedSize>
          {title}
        </Text>
        <Text variant="control" weight="regular" isMuted isFixedSize>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: TASKS_HEADER_HEIGHT,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  controls: { marginBottom: spacing.md },
});
