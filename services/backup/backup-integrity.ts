// Checks across the records of a backup. Each one yields its problems in the user's words.
import { groupBy } from '@/shared/utils/collections';
import { formatDate } from '@/shared/utils/dates';
import { formatTaskKey } from '@/shared/utils/format';
import { normalizeName } from '@/shared/utils/text';

import { RECORD_NOUNS, type Backup, type CollectionName } from './backup-schema';

type IdentifiedCollectionName = Exclude<CollectionName, 'habitSchedules'>;

export function findIntegrityProblem(backup: Backup): string | undefined {
  for (const listProblems of [
    checkWorkspaceExists,
    checkUniqueness,
    checkReferences,
    checkInboxes,
    checkTasks,
    checkHabitGoals,
  ]) {
    const [problem] = listProblems(backup);
    if (problem !== undefined) return problem;
  }
  return undefined;
}

function* checkWorkspaceExists({ workspaces, settings }: Backup): Generator<string> {
  if (workspaces.length === 0) yield 'It has no workspace.';
  if (workspaces.every(({ archived }) => archived)) yield 'All of its workspaces are archived.';
  if (workspaces.some(({ id, archived }) => archived && id === settings.selectedWorkspaceId)) {
    yield 'Its selected workspace is archived.';
  }
}

function* checkUniqueness(backup: Backup): Generator<string> {
  for (const name of Object.keys(RECORD_NOUNS) as CollectionName[]) {
    const record =
      name !== 'habitSchedules' && findRepeatedItem<{ id: string }>(backup[name], ({ id }) => id);
    if (record) yield `More than one ${RECORD_NOUNS[name]} has the id “${record.id}”.`;
  }

  const workspace = findRepeatedItem(backup.workspaces, ({ prefix }) => prefix);
  if (workspace) yield `More than one workspace has the prefix ${workspace.prefix}.`;

  const label = findRepeatedItem(backup.labels, ({ name }) => normalizeName(name));
  if (label) yield `More than one label is called “${label.name}”.`;

  const entry = findRepeatedItem(backup.habitEntries, ({ date, habitId }) => date + habitId);
  if (entry) yield `A habit has two entries for ${formatDate(entry.date, 'D MMMM YYYY')}.`;

  const schedule = findRepeatedItem(
    backup.habitSchedules,
    ({ effectiveDate, habitId }) => effectiveDate + habitId,
  );
  if (schedule)
    yield `A habit has two schedules from ${formatDate(schedule.effectiveDate, 'D MMMM YYYY')}.`;
}

function* checkReferences(backup: Backup): Generator<string> {
  const {
    projects,
    tasks,
    subtasks,
    timeLogs,
    focusSessions,
    habitSchedules,
    habitEntries,
    settings,
  } = backup;
  const references: [
    sourceNoun: string,
    target: IdentifiedCollectionName,
    ids: (string | null)[],
  ][] = [
    [RECORD_NOUNS.projects, 'workspaces', projects.map((project) => project.workspaceId)],
    [RECORD_NOUNS.tasks, 'workspaces', tasks.map((task) => task.workspaceId)],
    [RECORD_NOUNS.tasks, 'projects', tasks.map((task) => task.projectId)],
    [RECORD_NOUNS.tasks, 'labels', tasks.flatMap((task) => task.labelIds)],
    [RECORD_NOUNS.subtasks, 'tasks', subtasks.map((subtask) => subtask.taskId)],
    [RECORD_NOUNS.timeLogs, 'tasks', timeLogs.map((timeLog) => timeLog.taskId)],
    [RECORD_NOUNS.focusSessions, 'tasks', focusSessions.map((session) => session.taskId)],
    [RECORD_NOUNS.habitSchedules, 'habits', habitSchedules.map((schedule) => schedule.habitId)],
    [RECORD_NOUNS.habitEntries, 'habits', habitEntries.map((entry) => entry.habitId)],
    ['setting', 'workspaces', [settings.selectedWorkspaceId, settings.lastUsedWorkspaceId]],
  ];

  for (const [sourceNoun, target, ids] of references) {
    const targetIds = new Set(backup[target].map(({ id }) => id));
    const missingId = ids.find((id) => id !== null && !targetIds.has(id));
    if (missingId)
      yield `A ${sourceNoun} refers to a ${RECORD_NOUNS[target]} that isn’t in the file (“${missingId}”).`;
  }
}

function* checkInboxes({ workspaces, projects }: Backup): Generator<string> {
  const inboxesByWorkspace = groupBy(
    projects.filter(({ isInbox }) => isInbox),
    (inbox) => inbox.workspaceId,
  );
  for (const { id, name } of workspaces) {
    const inboxes = inboxesByWorkspace.get(id) ?? [];
    if (inboxes.length !== 1) yield `${name} has ${inboxes.length} Inboxes and needs exactly one.`;
    if (inboxes[0]?.archived) yield `The Inbox of ${name} is archived.`;
  }
}

function* checkTasks({ workspaces, projects, tasks }: Backup): Generator<string> {
  const workspaceIdByProject = new Map(projects.map(({ id, workspaceId }) => [id, workspaceId]));
  const tasksByWorkspace = groupBy(tasks, (task) => task.workspaceId);

  for (const workspace of workspaces) {
    const usedKeyNumbers = new Set<number>();
    for (const task of tasksByWorkspace.get(workspace.id) ?? []) {
      const key = formatTaskKey(workspace.prefix, task.keyNumber);
      const isDone = task.status === 'done';

      if (!task.isHistoryCopy && usedKeyNumbers.has(task.keyNumber))
        yield `More than one task has the key ${key}.`;
      if (!task.isHistoryCopy) usedKeyNumbers.add(task.keyNumber);
      if (task.keyNumber >= workspace.nextKeyNumber)
        yield `The next key of ${workspace.name} isn’t above ${key}.`;
      if (workspaceIdByProject.get(task.projectId) !== workspace.id)
        yield `${key} is in a project of another workspace.`;
      if (isDone !== (task.completedAt !== null))
        yield `The status and completion time of ${key} disagree.`;
      if (isDone && task.repeat) yield `${key} is completed but still repeats.`;
      if (!isDone && task.isHistoryCopy) yield `A completed copy of ${key} is marked as open.`;
      if (!task.dueDate && (task.dueTime ?? task.repeat ?? task.originalDueDate))
        yield `${key} is missing its due date.`;
      if (new Set(task.labelIds).size < task.labelIds.length)
        yield `${key} has the same label twice.`;
    }
  }
}

function* checkHabitGoals({ habits, habitSchedules }: Backup): Generator<string> {
  const schedulesByHabit = groupBy(habitSchedules, (schedule) => schedule.habitId);
  for (const { id, name, goalCount, weekdays } of habits) {
    const newest = schedulesByHabit
      .get(id)
      ?.reduce((first, second) => (second.effectiveDate > first.effectiveDate ? second : first));
    if (!newest) yield `The habit “${name}” has no schedule.`;
    else if (newest.goalCount !== goalCount || newest.weekdays.join() !== weekdays.join()) {
      yield `The goal or days of the habit “${name}” differ from its newest schedule.`;
    }
  }
}

function findRepeatedItem<Item>(items: Item[], getKey: (item: Item) => string): Item | undefined {
  const seenKeys = new Set<string>();
  for (const item of items) {
    const key = getKey(item);
    if (seenKeys.has(key)) return item;
    seenKeys.add(key);
  }
  return undefined;
}
