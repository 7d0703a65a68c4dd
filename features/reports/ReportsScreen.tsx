import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/features/common/components/TabHeader';
import { useSettings } from '@/features/common/hooks/useSettings';
import { TaskList } from '@/features/tasks/components/list/TaskList';
import { WorkspaceSwitcher } from '@/features/workspaces/components/WorkspaceSwitcher';
import { getPeriodRange, isDateInRange } from '@/services/reports/periods';
import { getPeriodReport, getWorklog, type WorklogLimits } from '@/services/reports/report.service';
import { EmptyView } from '@/shared/components/EmptyView';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StatRow } from '@/shared/components/StatRow';
import { TextButton } from '@/shared/components/TextButton';
import { useToday } from '@/shared/hooks/useClock';
import { PAGE_ROW_COUNT } from '@/shared/hooks/usePageLimit';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { PERIOD_UNITS, type PeriodUnit } from '@/shared/types/report';
import type { LocalDate } from '@/shared/types/time';
import { addToDate } from '@/shared/utils/dates';
import { formatInteger, formatMinutes, formatRate } from '@/shared/utils/format';

import { ProjectTimeSection } from './components/ProjectTimeSection';
import { ReportActions } from './components/ReportActions';
import { TimeCard } from './components/TimeCard';

const PERIOD_NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly' };
const INITIAL_LIMITS: WorklogLimits = { done: 10, inProgress: 10, carriedOver: 10 };

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const { selectedWorkspaceId: workspaceId, weekStart } = useSettings();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [limits, setLimits] = useState(INITIAL_LIMITS);

  const filter = { unit, date: chosenDate ?? today, workspaceId, today };
  const report = useServiceQuery('periodReport', getPeriodReport, filter);
  const worklog = useServiceQuery('worklog', getWorklog, filter, limits);

  const stepPeriod = (direction: number): void => {
    const date = addToDate(filter.date, direction, unit);
    setChosenDate(isDateInRange(today, getPeriodRange(unit, date, weekStart)) ? null : date);
  };

  return (
    <View style={layout.fill}>
      <TabHeader overline="Review" title="Reports">
        <WorkspaceSwitcher />
      </TabHeader>
      <TaskList
        listKey={JSON.stringify(filter)}
        groups={worklog}
        header={
          <View style={styles.summary}>
            <SegmentedControl
              label="Period"
              values={PERIOD_UNITS}
              valueLabels={PERIOD_NAMES}
              selectedValue={unit}
              onSelect={setUnit}
            />
            <TimeCard unit={unit} report={report} onStep={stepPeriod} />
            <StatRow
              stats={[
                { label: 'Completed', value: formatInteger(report.completedCount) },
                { label: 'Focused', value: formatMinutes(report.focusMinutes) },
                { label: 'Habits', value: formatRate(report.habitCompletionRate) },
              ]}
            />
            <ReportActions filter={filter} range={report.range} />
            {report.projects.length > 0 && (
              <ProjectTimeSection report={report} showsWorkspace={workspaceId === null} />
            )}
          </View>
        }
        emptyView={
          report.loggedMinutes === 0 ? (
            <EmptyView
              isCompact
              motif="chart"
              title={`A quiet ${unit}`}
              message="Completed tasks and logged time appear here."
            />
          ) : undefined
        }
        renderGroupAction={({ id, title, tasks, totalCount = 0 }) =>
          tasks.length < totalCount && (
            <TextButton
              label="Show more"
              accessibilityLabel={`Show more of ${title}`}
              onPress={() => setLimits({ ...limits, [id]: tasks.length + PAGE_ROW_COUNT })}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
