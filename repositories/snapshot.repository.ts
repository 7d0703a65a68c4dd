import { sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import { INITIAL_TIMER, type FocusSession } from '@/shared/types/focus';
import type { Habit } from '@/shared/types/habit';
import type { Settings } from '@/shared/types/settings';
import type { Subtask, Task, TimeLog } from '@/shared/types/task';
import type { Label, Project, Workspace } from '@/shared/types/workspace';
import { groupBy } from '@/shared/utils/collections';

import { insertRows } from './bulk-insert';
import { selectHabits } from './habit.repository';
import * as schema from './schema';
import { insertSettings, selectSettings } from './settings.repository';
import { subtaskColumns, toSubtaskRow } from './subtask.repository';
import { taskColumns, toTaskRow } from './task.repository';
import { upsertTimer } from './timer.repository';

/** Every stored record except the timer's state. */
export interface DataSnapshot {
  workspaces: Workspace[];
  projects: Project[];
  labels: Label[];
  tasks: (Task & { labelIds: string[] })[];
  subtasks: Subtask[];
  timeLogs: TimeLog[];
  focusSessions: FocusSession[];
  habits: Omit<Habit, 'schedules'>[];
  habitSchedules: (typeof schema.habitSchedules.$inferSelect)[];
  habitEntries: (typeof schema.habitEntries.$inferSelect)[];
  settings: Settings;
}

const TABLES_CHILDREN_FIRST = [
  schema.settings,
  schema.timerState,
  schema.habitEntries,
  schema.habitSchedules,
  schema.habits,
  schema.focusSessions,
  schema.timeLogs,
  schema.subtasks,
  schema.taskLabels,
  schema.tasks,
  schema.labels,
  schema.projects,
  schema.workspaces,
];

export function selectSnapshot(database: Database): DataSnapshot {
  const labelLinksByTask = groupBy(
    database.select().from(schema.taskLabels).all(),
    (link) => link.taskId,
  );
  return {
    workspaces: database.select().from(schema.workspaces).all(),
    projects: database.select().from(schema.projects).all(),
    labels: database.select().from(schema.labels).all(),
    tasks: database
      .select(taskColumns)
      .from(schema.tasks)
      .all()
      .map((task) => ({
        ...task,
        labelIds: labelLinksByTask.get(task.id)?.map((link) => link.labelId) ?? [],
      })),
    subtasks: database.select(subtaskColumns).from(schema.subtasks).all(),
    timeLogs: database.select().from(schema.timeLogs).all(),
    focusSessions: database.select().from(schema.focusSessions).all(),
    habits: selectHabits(database).map(({ schedules, ...habit }) => habit),
    habitSchedules: database.select().from(schema.habitSchedules).all(),
    habitEntries: database.select().from(schema.habitEntries).all(),
    settings: selectSettings(database),
  };
}

/** Fills an empty database. The timer is idle. */
export function insertSnapshot(database: Database, snapshot: DataSnapshot): void {
  insertRows(database, schema.workspaces, snapshot.workspaces);
  insertRows(database, schema.projects, snapshot.projects);
  insertRows(database, schema.labels, snapshot.labels);
  insertRows(database, schema.tasks, snapshot.tasks.map(toTaskRow));
  insertRows(
    database,
    schema.taskLabels,
    snapshot.tasks.flatMap(({ id, labelIds }) =>
      labelIds.map((labelId) => ({ taskId: id, labelId })),
    ),
  );
  insertRows(database, schema.subtasks, snapshot.subtasks.map(toSubtaskRow));
  insertRows(database, schema.timeLogs, snapshot.timeLogs);
  insertRows(database, schema.focusSessions, snapshot.focusSessions);
  insertRows(database, schema.habits, snapshot.habits);
  insertRows(database, schema.habitSchedules, snapshot.habitSchedules);
  insertRows(database, schema.habitEntries, snapshot.habitEntries);
  insertSettings(database, snapshot.settings);
  upsertTimer(database, INITIAL_TIMER, null);
}

export function deleteAllRows(database: Database): void {
  for (const table of TABLES_CHILDREN_FIRST) database.delete(table).run();
}

/** Empties the write-ahead log, which still holds deleted rows. Not for use in a transaction. */
export function truncateWriteAheadLog(database: Database): void {
  database.run(sql`pragma wal_checkpoint(truncate)`);
}
