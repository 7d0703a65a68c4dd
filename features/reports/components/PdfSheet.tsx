import { useState, type ReactElement } from 'react';

import { ExportSheet } from '@/features/common/components/ExportSheet';
import { useSettings } from '@/features/common/hooks/useSettings';
import { WorkspaceFilter } from '@/features/workspaces/components/WorkspaceFilter';
import { formatPeriod } from '@/services/reports/periods';
import { createReportFile } from '@/services/reports/report-export.service';
import { Text } from '@/shared/components/Text';
import type { ReportFilter } from '@/shared/types/report';
import type { DateRange } from '@/shared/types/time';

interface PdfSheetProps {
  filter: ReportFilter;
  range: DateRange;
}

export function PdfSheet({ filter, range }: PdfSheetProps): ReactElement {
  const [workspaceId, setWorkspaceId] = useState(useSettings().selectedWorkspaceId);
  const scopeText =
    workspaceId === null
      ? 'It covers every workspace and your habits. To send it to a client, choose their workspace first.'
      : 'It holds nothing from other workspaces, so it can go straight to this client.';

  return (
    <ExportSheet
      title="PDF report"
      headerAction={
        <WorkspaceFilter workspaceId={workspaceId} includesArchived onSelect={setWorkspaceId} />
      }
      createFile={(dependencies) => createReportFile(dependencies, { ...filter, workspaceId })}
    >
      <Text
        isMuted
      >{`Totals, time by project and task, and the worklog for ${formatPeriod(filter.unit, range)}. ${scopeText}`}</Text>
    </ExportSheet>
  );
}
