import { z } from 'zod';

import {
  deleteTimeLogRow,
  insertTimeLog,
  sumLoggedMinutes,
  updateTimeLog,
} from '@/repositories/time-log.repository';
import { createTextSchema, localDateSchema, parseInput } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import { MAX_LOG_MINUTES, MAX_LOG_NOTE_LENGTH, type TimeLog } from '@/shared/types/task';
import type { DateRange } from '@/shared/types/time';

const RANGE_MESSAGE = 'Enter a time between 1 minute and 24 hours.';

export const logMinutesSchema = z
  .int('Enter a time like 90, 1h 30m, 1:30 or 1.5h.')
  .min(1, RANGE_MESSAGE)
  .max(MAX_LOG_MINUTES, RANGE_MESSAGE);

const timeLogInputSchema = z.object({
  date: localDateSchema,
  minutes: logMinutesSchema,
  note: createTextSchema('note', MAX_LOG_NOTE_LENGTH)
    .default('')
    .transform((note) => note.trim() || null),
});

export interface TimeLogInput {
  date: TimeLog['date'];
  /** `null` is the result of `parseMinutes` for unreadable text, and is rejected. */
  minutes: number | null;
  note?: string;
}

export function createTimeLog(
  { database, createUuid }: Dependencies,
  taskId: string,
  input: TimeLogInput,
  source: TimeLog['source'] = 'manual',
): TimeLog {
  const timeLog: TimeLog = {
    ...parseInput(timeLogInputSchema, input),
    id: createUuid(),
    taskId,
    source,
  };
  insertTimeLog(database, timeLog);
  return timeLog;
}

export function editTimeLog(
  { database }: Dependencies,
  timeLogId: string,
  input: TimeLogInput,
): void {
  updateTimeLog(database, timeLogId, parseInput(timeLogInputSchema, input));
}

export function deleteTimeLog({ database }: Dependencies, timeLogId: string): void {
  deleteTimeLogRow(database, timeLogId);
}

/** Without `range`, sums all logged time. */
export function getLoggedMinutes(
  { database }: Dependencies,
  workspaceId: string | null,
  range?: DateRange,
): number {
  return sumLoggedMinutes(database, workspaceId, range);
}
