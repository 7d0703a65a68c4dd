import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPeriod, isDateInRange } from '@/services/reports/periods';
import type { PeriodReport } from '@/services/reports/report.service';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ColorDot } from '@/shared/components/ColorDot';
import { DateStepper } from '@/shared/components/dates/DateStepper';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import type { PeriodUnit, TimeTotal } from '@/shared/types/report';
import { formatMinutes } from '@/shared/utils/format';

import { DayChart } from './DayChart';

const LAST_PERIOD_NAMES = { day: 'yesterday', week: 'last week', month: 'last month' };

interface TimeCardProps {
  unit: PeriodUnit;
  report: PeriodReport;
  onStep: (direction: number) => void;
}

export function TimeCard({ unit, report, onStep }: TimeCardProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const difference = report.loggedMinutes - report.previousLoggedMinutes;
  const previousPeriodName = isDateInRange(today, report.range)
    ? LAST_PERIOD_NAMES[unit]
    : `${unit} before`;

  return (
    <Card style={styles.card}>
      <DateStepper title={formatPeriod(unit, report.range, today)} unit={unit} onStep={onStep} />
      <View style={[layout.wrappingRow, styles.totalRow]}>
        <Text variant="screenTitle" isFixedSize>
          {formatMinutes(report.loggedMinutes)}
          <Text variant="label" weight="regular" isMuted isFixedSize style={styles.unit}>
            {'  logged'}
          </Text>
        </Text>
        {difference !== 0 && (
          <Badge
            label={`${difference > 0 ? '+' : '−'}${formatMinutes(Math.abs(difference))} vs ${previousPeriodName}`}
            color={difference > 0 ? colors.accent : colors.textMuted}
          />
        )}
      </View>
      {unit === 'day' ? (
        <WorkspaceSplit workspaces={report.workspaces} />
      ) : (
        <DayChart unit={unit} days={report.days} />
      )}
    </Card>
  );
}

/** One day's bar, drawn horizontally with a legend. */
function WorkspaceSplit({ workspaces }: { workspaces: TimeTotal[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.split}>
      <View
        aria-hidden
        style={[styles.splitBar, workspaces.length === 0 && { backgroundColor: colors.border }]}
      >
        {workspaces.map(({ id, color, minutes }) => (
          <View key={id} style={{ flex: minutes, backgroundColor: colors.swatches[color] }} />
        ))}
      </View>
      {workspaces.map(({ id, name, color, minutes }) => (
        <View key={id} accessible style={layout.row}>
          <ColorDot color={colors.swatches[color]} />
          <Text variant="metadata" isMuted numberOfLines={1} style={layout.fill}>
            {name}
          </Text>
          <Text variant="metadata" isTabular>
            {formatMinutes(minutes)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.largeCard },
  totalRow: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  unit: { letterSpacing: 0 },
  split: { gap: spacing.sm, padding: spacing.xs },
  splitBar: {
    flexDirection: 'row',
    gap: 2,
    height: 20,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
});
