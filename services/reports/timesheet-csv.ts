import { unparse } from 'papaparse';

import type { TimesheetRow } from '@/shared/types/report';
import { formatDecimalHours } from '@/shared/utils/format';

const COLUMNS = [
  'date',
  'workspace',
  'project',
  'task_key',
  'task_title',
  'minutes',
  'hours',
  'note',
];

// Excel reads a file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern misses multi-line text.
const FORMULA_START = /^[=+\-@\t\r]/;

export function formatTimesheetCsv(rows: TimesheetRow[]): string {
  const records = [...rows]
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .map((row) => [
      row.date,
      row.workspaceName,
      row.projectName,
      row.taskKey,
      row.taskTitle,
      row.minutes,
      formatDecimalHours(row.minutes),
      row.note ?? '',
    ]);
  return `${BYTE_ORDER_MARK}${unparse([COLUMNS, ...records], { quotes: true, newline: '\r\n', escapeFormulae: FORMULA_START })}\r\n`;
}
