import { useState, type ReactElement } from 'react';

import { DateSheet } from '@/features/common/components/DateSheet';
import { ExportSheet } from '@/features/common/components/ExportSheet';
import { useSettings } from '@/features/common/hooks/useSettings';
import { WorkspaceFilter } from '@/features/workspaces/components/WorkspaceFilter';
import {
  createTimesheetFile,
  EMPTY_TIMESHEET_MESSAGE,
} from '@/services/reports/report-export.service';
import { getLoggedMinutes } from '@/services/tasks/time-log.service';
import { PropertyRow } from '@/shared/components/PropertyRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import type { DateRange, LocalDate } from '@/shared/types/time';
import { formatDay, formatMinutes } from '@/shared/utils/format';

interface TimesheetSheetProps {
  initialRange: DateRange;
}

export function TimesheetSheet({ initialRange }: TimesheetSheetProps): ReactElement {
  const { openSheet } = useOverlays();
  const today = useToday();
  const [workspaceId, setWorkspaceId] = useState(useSettings().selectedWorkspaceId);
  const [range, setRange] = useState(initialRange);
  const minutes = useServiceQuery('loggedMinutes', getLoggedMinutes, workspaceId, range);
  const { startDate, endDate } = range;

  // A date that crosses the other end of the range takes that end with it.
  const setStartDate = (date: LocalDate): void =>
    setRange({ startDate: date, endDate: date > endDate ? date : endDate });
  const setEndDate = (date: LocalDate): void =>
    setRange({ startDate: date < startDate ? date : startDate, endDate: date });

  return (
    <ExportSheet
      title="Timesheet"
      headerAction={
        <WorkspaceFilter workspaceId={workspaceId} includesArchived onSelect={setWorkspaceId} />
      }
      isDisabled={minutes === 0}
      createFile={(dependencies) => createTimesheetFile(dependencies, workspaceId, range)}
    >
      <RowGroup>
        <PropertyRow
          icon="calendar"
          label="From"
          value={formatDay(startDate, today)}
          onPress={() =>
            openSheet(<DateSheet title="From" selectedDate={startDate} onSelect={setStartDate} />)
          }
        />
        <PropertyRow
          icon="calendar"
          label="To"
          value={formatDay(endDate, today)}
          onPress={() =>
            openSheet(<DateSheet title="To" selectedDate={endDate} onSelect={setEndDate} />)
          }
        />
      </RowGroup>
      <Text isMuted>
        {minutes === 0
          ? EMPTY_TIMESHEET_MESSAGE
          : `${formatMinutes(minutes)} in all, as a CSV file with one row for each time entry.`}
      </Text>
    </ExportSheet>
  );
}
