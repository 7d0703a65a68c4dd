import { insertFocusSession } from '@/repositories/focus-session.repository';
import { runTransaction } from '@/repositories/transaction';
import { saveQuickAddTask } from '@/services/quick-add/quick-add.service';
import { isWeekend } from '@/services/tasks/recurrence';
import { createSubtask, setSubtaskDone } from '@/services/tasks/subtask.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { createTimeLog } from '@/services/tasks/time-log.service';
import { createLabel } from '@/services/workspaces/label.service';
import {
  markWorkspaceArchived,
  createWorkspace,
  listWorkspaces,
  switchWorkspace,
} from '@/services/workspaces/workspace.service';
import type { Dependencies } from '@/shared/types/dependencies';
import type { LocalDate } from '@/shared/types/time';
import { requireValue } from '@/shared/utils/assert';
import { addDays, toInstant, toLocalDate } from '@/shared/utils/dates';
import { FakeClock } from '@/test/fakes/clock';

import { seedSampleHabits } from './habits';
import { SeededRandom } from './random';
import { CURRENT_TASKS, SAMPLE_CLIENTS, WORK_STREAMS, type SampleTask } from './sample-content';

const HISTORY_DAY_COUNT = 91;
const LOG_NOTES = ['First pass', 'Changes after feedback', 'Call and follow-up', 'Final files'];

/** Writes a freelancer's last three months through the app's own services. */
export function seedSampleData(dependencies: Dependencies): void {
  runTransaction(dependencies.database, () => {
    for (const client of SAMPLE_CLIENTS) createWorkspace(dependencies, client);
    createLabel(dependencies, { name: 'design', color: 'pink' });
    createLabel(dependencies, { name: 'billing', color: 'orange' });
    createLabel(dependencies, { name: 'phone', color: 'blue' });
    seedSampleHabits(dependencies, HISTORY_DAY_COUNT);
    seedCompletedWork(dependencies);
    for (const task of CURRENT_TASKS) seedTask(dependencies, task);
    markWorkspaceArchived(dependencies, getWorkspaceId(dependencies, 'CON'));
    switchWorkspace(dependencies, null);
  });
}

/** A time log without a note is written as a focus session. */
export function seedTask(dependencies: Dependencies, sample: SampleTask): void {
  const {
    prefix,
    projectName = null,
    labelNames = [],
    dayOffset,
    subtasks = {},
    timeLogs = [],
  } = sample;
  const today = toLocalDate(dependencies.clock.getNow());
  const dueDate = dayOffset === undefined ? null : addDays(today, dayOffset);
  const { id } = saveQuickAddTask(dependencies, {
    ...sample,
    workspaceId: getWorkspaceId(dependencies, prefix),
    projectName,
    labelNames,
    dueDate,
  });

  for (const [title, isDone] of Object.entries(subtasks)) {
    setSubtaskDone(dependencies, createSubtask(dependencies, id, title).id, isDone);
  }
  for (const timeLog of timeLogs) {
    const date = addDays(today, timeLog.dayOffset);
    createTimeLog(dependencies, id, { ...timeLog, date }, timeLog.note ? 'manual' : 'focus');
    if (!timeLog.note) seedFocusSession(dependencies, id, date, timeLog.minutes);
  }
  if (sample.isDone) setTaskStatus(dependencies, id, 'done');
}

function seedCompletedWork(dependencies: Dependencies): void {
  const random = new SeededRandom(4);
  const today = toLocalDate(dependencies.clock.getNow());

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    if (isWeekend(date)) continue;

    const streams = WORK_STREAMS.filter(
      (stream) => dayOffset <= stream.lastDayOffset && random.getBoolean(stream.percentage),
    );
    for (const { prefix, projectName, actions, subjects, maxMinutes } of streams) {
      const manualLog = {
        dayOffset: 0,
        minutes: random.getInteger(Math.ceil(maxMinutes / 30), maxMinutes / 15) * 15,
        note: random.pickItem(LOG_NOTES),
      };
      seedTask(
        { ...dependencies, clock: new FakeClock(`${date}T${random.getInteger(11, 17)}:30`) },
        {
          prefix,
          projectName,
          title: `${random.pickItem(actions)} ${random.pickItem(subjects)}`,
          dayOffset: 0,
          timeLogs:
            prefix === 'PER'
              ? [manualLog]
              : [manualLog, { dayOffset: 0, minutes: random.pickItem([25, 50]) }],
          isDone: true,
        },
      );
    }
  }
}

function seedFocusSession(
  { database, createUuid }: Dependencies,
  taskId: string,
  date: LocalDate,
  minutes: number,
): void {
  const startedAt = toInstant(date, minutes > 25 ? '08:30' : '08:00');
  insertFocusSession(database, {
    id: createUuid(),
    taskId,
    phase: 'focus',
    plannedSeconds: minutes * 60,
    startedAt,
    pausedTotalSeconds: 0,
    endedAt: new Date(Date.parse(startedAt) + minutes * 60_000).toISOString(),
    outcome: 'completed',
  });
}

function getWorkspaceId(dependencies: Dependencies, prefix: string): string {
  const workspace = listWorkspaces(dependencies).find((candidate) => candidate.prefix === prefix);
  return requireValue(workspace, `workspace with prefix ${prefix}`).id;
}
