import { insertRows } from '@/repositories/bulk-insert';
import { focusSessions, subtasks, taskLabels, tasks, timeLogs } from '@/repositories/schema';
import { toSubtaskRow } from '@/repositories/subtask.repository';
import { toTaskRow } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { updateWorkspace } from '@/repositories/workspace.repository';
import { createRepeatRule } from '@/services/tasks/recurrence';
import { findOrCreateLabel } from '@/services/workspaces/label.service';
import { createProject, listProjects } from '@/services/workspaces/project.service';
import {
  createWorkspace,
  listWorkspaces,
  switchWorkspace,
} from '@/services/workspaces/workspace.service';
import type { Dependencies } from '@/shared/types/dependencies';
import type { FocusSession } from '@/shared/types/focus';
import { PRIORITIES, type Task } from '@/shared/types/task';
import type { Project } from '@/shared/types/workspace';
import { addDays, createLocalTime, toLocalDate } from '@/shared/utils/dates';

import { seedGeneratedHabits } from './habits';
import { SeededRandom } from './random';
import { SAMPLE_CLIENTS, WORK_STREAMS } from './sample-content';

const GENERATED_DAY_COUNT = 5 * 365;

const MINUTE_MS = 60_000;

interface GeneratedDataOptions {
  taskCount: number;
  seed: number;
}

/** Writes five workspaces and `taskCount` tasks over five years, 90% of them done. */
export function seedGeneratedData(
  dependencies: Dependencies,
  { taskCount, seed }: GeneratedDataOptions,
): void {
  const { database } = dependencies;
  const random = new SeededRandom(seed);

  runTransaction(database, () => {
    const projects = seedProjects(dependencies, taskCount + 1);
    const generatedTasks = Array.from({ length: taskCount }, (_, taskIndex) =>
      generateTask(dependencies, random, random.pickItem(projects), taskIndex + 1),
    );
    insertRows(database, tasks, generatedTasks.map(toTaskRow));
    seedTaskChildren(dependencies, random, generatedTasks);
    seedGeneratedHabits(dependencies, random, GENERATED_DAY_COUNT);
    switchWorkspace(dependencies, null);
  });
}

function seedProjects(dependencies: Dependencies, nextKeyNumber: number): Project[] {
  for (const client of SAMPLE_CLIENTS) createWorkspace(dependencies, client);
  createWorkspace(dependencies, { name: 'Fabrikam', prefix: 'FAB', color: 'blue' });
  for (const { id, color } of listWorkspaces(dependencies)) {
    updateWorkspace(dependencies.database, id, { nextKeyNumber });
    for (const name of ['Website', 'Brand', 'Retainer'])
      createProject(dependencies, id, { name, color });
  }
  return listProjects(dependencies);
}

function generateTask(
  { clock, createUuid }: Dependencies,
  random: SeededRandom,
  project: Project,
  keyNumber: number,
): Task {
  const now = clock.getNow();
  const isDone = random.getBoolean(90);
  const ageMinutes = random.getInteger(0, (isDone ? GENERATED_DAY_COUNT : 180) * 24 * 60);
  const createdAt = new Date(now.getTime() - ageMinutes * MINUTE_MS).toISOString();
  const dueDate =
    !isDone && random.getBoolean(80) ? addDays(toLocalDate(now), random.getInteger(-7, 56)) : null;
  const { actions, subjects } = random.pickItem(WORK_STREAMS);

  return {
    id: createUuid(),
    workspaceId: project.workspaceId,
    projectId: project.id,
    keyNumber,
    title: `${random.pickItem(actions)} ${random.pickItem(subjects)}`,
    notes: random.getBoolean(30)
      ? `Agreed on the last call. Compare with the ${random.pickItem(subjects)} first.`
      : '',
    status: isDone
      ? 'done'
      : random.pickItem(['todo', 'todo', 'todo', 'in_progress', 'in_review'] as const),
    priority: random.pickItem(PRIORITIES),
    dueDate,
    dueTime: dueDate && random.getBoolean(30) ? createLocalTime(random.getInteger(8, 18), 0) : null,
    originalDueDate: null,
    repeat:
      dueDate && random.getBoolean(5)
        ? createRepeatRule({ freq: 'weekly', interval: 1 }, dueDate)
        : null,
    isHistoryCopy: false,
    completedAt: isDone ? createdAt : null,
    createdAt,
    updatedAt: createdAt,
    boardOrder: keyNumber,
  };
}

function seedTaskChildren(dependencies: Dependencies, random: SeededRandom, parents: Task[]): void {
  const { database, createUuid } = dependencies;
  const labels = ['design', 'billing', 'phone', 'waiting'].map((name) =>
    findOrCreateLabel(dependencies, name),
  );
  const sampleParents = (percentage: number): Task[] =>
    parents.filter(() => random.getBoolean(percentage));

  insertRows(
    database,
    taskLabels,
    sampleParents(40).map(({ id }) => ({ taskId: id, labelId: random.pickItem(labels).id })),
  );
  insertRows(
    database,
    subtasks,
    sampleParents(25).flatMap(({ id }) =>
      ['Outline', 'Draft', 'Send'].map((title, sortOrder) =>
        toSubtaskRow({
          id: createUuid(),
          taskId: id,
          title,
          done: random.getBoolean(50),
          sortOrder,
        }),
      ),
    ),
  );
  insertRows(
    database,
    timeLogs,
    sampleParents(70).map(({ id, createdAt }) => ({
      id: createUuid(),
      taskId: id,
      date: toLocalDate(createdAt),
      minutes: random.getInteger(1, 12) * 5,
      note: null,
      source: 'manual' as const,
    })),
  );
  insertRows(
    database,
    focusSessions,
    sampleParents(20).map(({ id, createdAt }): FocusSession => ({
      id: createUuid(),
      taskId: id,
      phase: 'focus',
      plannedSeconds: 25 * 60,
      startedAt: new Date(Date.parse(createdAt) - 25 * MINUTE_MS).toISOString(),
      pausedTotalSeconds: 0,
      endedAt: createdAt,
      outcome: 'completed',
    })),
  );
}
