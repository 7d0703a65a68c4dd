import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSettings } from '@/features/common/hooks/useSettings';
import { formatWeekdays } from '@/features/habits/habit-text';
import type { HabitSummary } from '@/services/habits/habit-view.service';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { useTheme } from '@/shared/hooks/useTheme';

import { StreakCount } from './StreakCount';

interface InactiveHabitSectionProps {
  title: string;
  habits: HabitSummary[];
}

/** Lists habits that are archived or not scheduled today. */
export function InactiveHabitSection({
  title,
  habits,
}: InactiveHabitSectionProps): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { weekStart } = useSettings();
  if (habits.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {habits.map(({ id, name, color, weekdays, archived, currentStreak }) => (
          <ListRow
            key={id}
            icon={archived ? 'archive' : 'repeat'}
            label={name}
            description={formatWeekdays(weekdays, weekStart)}
            color={colors.swatches[color]}
            accessory={archived ? undefined : <StreakCount streak={currentStreak} />}
            onPress={() => navigation.navigate('HabitDetail', { habitId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
