import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PropertyRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Mutes a value such as "None". */
  isUnset?: boolean;
  valueColor?: string;
  dotColor?: string;
  /** Drawn in place of `value`, which screen readers still announce. */
  children?: ReactNode;
  onPress: () => void;
}

/** A row of a detail screen or form that shows a value and opens its editor. */
export function PropertyRow({
  icon,
  label,
  value,
  isUnset,
  valueColor,
  dotColor,
  children,
  onPress,
}: PropertyRowProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${value}`} style={styles.row} onPress={onPress}>
      <Icon name={icon} size={17} />
      <Text weight="medium" isMuted>
        {label}
      </Text>
      <View style={styles.value}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        {children ?? (
          <Text
            variant="label"
            weight={isUnset ? 'medium' : 'semibold'}
            color={valueColor}
            isMuted={isUnset}
            numberOfLines={2}
            style={[layout.shrink, styles.valueText]}
          >
            {value}
          </Text>
        )}
        <Icon name="chevron-right" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 47,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  valueText: { textAlign: 'right' },
});
