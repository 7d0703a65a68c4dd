import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { TabParamList } from '@/shared/types/navigation';

export const TAB_BAR_HEIGHT = 52;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Tasks: 'check-circle',
  Board: 'columns',
  Calendar: 'calendar',
  Focus: 'target',
  Habits: 'repeat',
  Reports: 'bar-chart-2',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const tabNames = state.routeNames as (keyof TabParamList)[];

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {tabNames.map((name, tabIndex) => (
        <TabButton
          key={name}
          name={name}
          isSelected={tabIndex === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onSelect: (name: string) => void;
}

function TabButton({ name, isSelected, onSelect }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : colors.textMuted;
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => onSelect(name)}
    >
      <View style={[layout.center, styles.indicator, isSelected && getTintStyle(color)]}>
        <Icon name={TAB_ICONS[name]} size={20} color={color} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        isFixedSize
        numberOfLines={1}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    height: TAB_BAR_HEIGHT,
  },
  indicator: { width: 48, height: 30, borderRadius: 15, overflow: 'hidden' },
});
