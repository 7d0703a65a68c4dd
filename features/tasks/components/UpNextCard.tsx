import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { findUpNextTask } from '@/services/tasks/smart-view.service';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useCurrentTime, useTimeFormatter, useToday } from '@/shared/hooks/useClock';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { getCardTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

interface UpNextCardProps {
  workspaceId: string | null;
}

export function UpNextCard({ workspaceId }: UpNextCardProps): ReactElement | null {
  const { colors } = useTheme();
  const { openTask } = useTaskActions();
  const { requestFocusOnTask } = useTimerActions();
  const formatTime = useTimeFormatter();
  const today = useToday();
  const currentTime = useCurrentTime();
  const task = useServiceQuery('upNextTask', findUpNextTask, workspaceId, today, currentTime);
  if (!task) return null;

  return (
    <Card style={[layout.row, styles.card, getCardTintStyle(colors.accent)]}>
      <Touchable
        aria-label={`Up next: ${task.title}`}
        style={styles.summary}
        onPress={() => openTask(task)}
      >
        <Text variant="overline" color={colors.accent} numberOfLines={1}>
          {task.dueTime ? `Up next · ${formatTime(task.dueTime)}` : 'Up next'}
        </Text>
        <Text variant="subheading" numberOfLines={1}>
          {task.title}
        </Text>
      </Touchable>
      <Button
        label="Focus"
        accessibilityLabel={`Focus on ${task.title}`}
        icon="play"
        isCompact
        onPress={() => requestFocusOnTask(task.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginTop: 6, paddingRight: spacing.md },
  summary: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 15 },
});
