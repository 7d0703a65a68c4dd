import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: string;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, getTintStyle(color)]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
