import { startFocusOnTask } from '@/services/focus/timer.service';
import { editHabit } from '@/services/habits/habit.service';
import { changePreferences } from '@/services/settings/settings.service';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { createSubtask, setSubtaskDone } from '@/services/tasks/subtask.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { markWorkspaceArchived, switchWorkspace } from '@/services/workspaces/workspace.service';

import { buildDependencies } from './dependencies';
import { buildHabitEntries, buildStoredHabit, MON_WED_FRI } from './habits';
import {
  buildFocusSession,
  buildLabel,
  buildProject,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
  WEEKLY,
} from './tasks';

/** A database with every entity, a completed copy of a repeating task and a running timer. */
export async function buildCompleteData() {
  const dependencies = await buildDependencies('2027-01-06T10:00');
  const workspaceId = buildWorkspace(dependencies).id;
  const projectId = buildProject(dependencies, { workspaceId }).id;
  const task = buildStoredTask(dependencies, {
    workspaceId,
    projectId,
    title: 'Status call – café “Zoë”',
    notes: 'Line one\n请求',
    priority: 'high',
    dueTime: '15:00',
    repeat: WEEKLY,
    labelIds: [buildLabel(dependencies).id],
  });
  setSubtaskDone(dependencies, createSubtask(dependencies, task.id, 'Agenda').id, true);
  buildTimeLog(dependencies, task, { minutes: 45, note: 'With Dana' });
  buildTimeLog(dependencies, task, { minutes: 25 });
  buildFocusSession(dependencies, { taskId: task.id });
  setTaskStatus(dependencies, task.id, 'done');
  buildStoredTask(dependencies, { title: 'Renew domain', dueDate: '2027-01-06' });
  markWorkspaceArchived(
    dependencies,
    buildWorkspace(dependencies, { name: 'Contoso', prefix: 'CON' }).id,
  );
  const habit = buildStoredHabit(dependencies, {
    unit: 'glasses',
    reminderTime: '09:00',
    weekdays: MON_WED_FRI,
  });
  buildHabitEntries(dependencies, habit, ['2027-01-04', '2027-01-06']);

  dependencies.clock.setNow('2027-01-08T10:00');
  carryOverTasks(dependencies);
  editHabit(dependencies, habit.id, { ...habit, goalCount: 10 });
  changePreferences(dependencies, {
    themeId: 'teal',
    focusMin: 50,
    customColors: { accent: '#AA3366', background: '#FFF8EE' },
  });
  switchWorkspace(dependencies, null);
  startFocusOnTask(dependencies, task.id, { sessionId: null, shouldLogSession: false });
  return dependencies;
}
