import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_HEIGHT } from '@/features/board/board-geometry';
import { STATUS_NAMES } from '@/features/common/task-labels';
import type { ColumnCounts } from '@/services/board/board.service';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import { TASK_STATUSES, type TaskStatus } from '@/shared/types/task';
import { formatCount, formatInteger } from '@/shared/utils/format';

interface StatusTilesProps {
  counts: ColumnCounts;
  highlightedStatus: TaskStatus;
  /** Draws the tiles as drop targets. */
  isDragging: boolean;
  onSelect: (status: TaskStatus) => void;
}

export function StatusTiles({
  counts,
  highlightedStatus,
  isDragging,
  onSelect,
}: StatusTilesProps): ReactElement {
  const { colors } = useTheme();
  const plainStyle = isDragging
    ? [styles.dropTarget, { borderColor: colors.outline }]
    : { borderColor: colors.border };

  return (
    <View style={[layout.row, styles.row]}>
      {TASK_STATUSES.map((status) => {
        const isHighlighted = status === highlightedStatus;
        const textColor = isHighlighted ? colors.onAccent : undefined;
        return (
          <Touchable
            key={status}
            aria-label={`${STATUS_NAMES[status]}, ${formatCount(counts[status], 'task')}`}
            aria-selected={isHighlighted}
            style={[
              layout.center,
              styles.tile,
              { backgroundColor: isHighlighted ? colors.accent : colors.card },
              isHighlighted ? { borderColor: colors.accent } : plainStyle,
            ]}
            onPress={() => onSelect(status)}
          >
            <Text variant="subheading" color={textColor} isFixedSize isTabular>
              {formatInteger(counts[status])}
            </Text>
            <Text
              variant="badge"
              color={textColor}
              isMuted
              isFixedSize
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {STATUS_NAMES[status]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.gutter },
  tile: { flex: 1, height: TILE_HEIGHT, borderRadius: radii.control, borderWidth: 1 },
  dropTarget: { borderStyle: 'dashed' },
});
