import { getPeriodReport, getWorklog } from '@/services/reports/report.service';
import { getStandupText } from '@/services/reports/standup.service';
import { changePreferences } from '@/services/settings/settings.service';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { markWorkspaceArchived } from '@/services/workspaces/workspace.service';
import { buildDependencies } from '@/test/builders/dependencies';
import {
  buildFocusSession,
  buildProject,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
} from '@/test/builders/tasks';

const THIS_WEEK = { unit: 'week', date: '2027-01-10', workspaceId: null, today: '2027-01-10' };
const LIMITS = { done: 10, inProgress: 10, carriedOver: 10 };

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-10T10:00');
});

function completeAt(now, values) {
  dependencies.clock.setNow(now);
  const task = buildStoredTask(dependencies, values);
  setTaskStatus(dependencies, task.id, 'done');
  return task;
}

describe('getPeriodReport', () => {
  test.each([
    [1, 105, 0],
    [6, 75, 30],
    [0, 15, 90],
  ])(
    'with weekStart %i, the week of 10 January totals %i minutes and the one before %i',
    (weekStart, loggedMinutes, previousLoggedMinutes) => {
      const task = buildStoredTask(dependencies);
      buildTimeLog(dependencies, task, { date: '2027-01-08', minutes: 30 });
      buildTimeLog(dependencies, task, { date: '2027-01-09', minutes: 60 });
      buildTimeLog(dependencies, task, { date: '2027-01-10', minutes: 15 });
      changePreferences(dependencies, { weekStart });

      expect(getPeriodReport(dependencies, THIS_WEEK)).toMatchObject({
        loggedMinutes,
        previousLoggedMinutes,
      });
    },
  );

  test('time is grouped by project and task, most minutes first', () => {
    const task = buildStoredTask(dependencies, { projectId: buildProject(dependencies).id });
    buildTimeLog(dependencies, buildStoredTask(dependencies), { minutes: 30 });
    for (const minutes of [20, 20, 20]) buildTimeLog(dependencies, task, { minutes });

    expect(getPeriodReport(dependencies, THIS_WEEK).projects).toMatchObject([
      { name: 'Website', minutes: 60, tasks: [{ key: 'PER-1', minutes: 60 }] },
      { name: 'Inbox', minutes: 30 },
    ]);
  });

  test('focus minutes are not added to logged time', () => {
    buildFocusSession(dependencies, { taskId: buildStoredTask(dependencies).id });

    expect(getPeriodReport(dependencies, THIS_WEEK)).toMatchObject({
      focusMinutes: 25,
      loggedMinutes: 0,
    });
  });

  test('a session without a task counts only in All Workspaces', () => {
    const { workspaceId } = buildStoredTask(dependencies);
    buildFocusSession(dependencies);

    expect(
      [null, workspaceId].map(
        (id) => getPeriodReport(dependencies, { ...THIS_WEEK, workspaceId: id }).focusMinutes,
      ),
    ).toEqual([25, 0]);
  });
});

test.each([
  ['2027-01-10', ['Done', 'In Progress', 'Carried Over']],
  ['2027-01-11', ['Done']],
])('on %s, the worklog of the week of 10 January has the sections %j', (today, expectedTitles) => {
  completeAt('2027-01-10T10:00');
  buildStoredTask(dependencies, { status: 'in_review', dueDate: '2027-01-05' });
  carryOverTasks(dependencies);

  expect(
    getWorklog(dependencies, { ...THIS_WEEK, today }, LIMITS).map(({ title }) => title),
  ).toEqual(expectedTitles);
});

describe('an archived workspace', () => {
  beforeEach(() => {
    const workspaceId = buildWorkspace(dependencies).id;
    buildTimeLog(
      dependencies,
      buildStoredTask(dependencies, { workspaceId, status: 'in_progress' }),
      { date: '2027-01-08' },
    );
    markWorkspaceArchived(dependencies, workspaceId);
  });

  test('keeps its hours in the report', () => {
    expect(getPeriodReport(dependencies, THIS_WEEK).loggedMinutes).toBe(30);
  });

  test('has no open tasks in the worklog', () => {
    expect(getWorklog(dependencies, THIS_WEEK, LIMITS)).toEqual([]);
  });

  test('has no open tasks in the standup', () => {
    expect(getStandupText(dependencies, null)).toBe(
      'Yesterday:\n- None\n\nToday:\n- None\n\nBlockers:\n- None',
    );
  });
});

describe('getStandupText', () => {
  test('on Monday, Yesterday covers Friday to Sunday', () => {
    completeAt('2027-01-07T23:59', { title: 'Thursday' });
    completeAt('2027-01-08T00:00', { title: 'Friday' });
    buildTimeLog(dependencies, buildStoredTask(dependencies, { title: 'Sunday' }), {
      date: '2027-01-10',
    });
    dependencies.clock.setNow('2027-01-11T09:00');

    expect(getStandupText(dependencies, null)).toMatch(
      /^Yesterday:\n- PER-2 Friday\n- PER-3 Sunday\n\n/,
    );
  });

  test('Today lists completed, started and due tasks, and Blockers lists those in review', () => {
    completeAt('2027-01-10T09:00', { title: 'Finished' });
    buildStoredTask(dependencies, { title: 'Started', status: 'in_progress' });
    buildStoredTask(dependencies, { title: 'Due', dueDate: '2027-01-10' });
    buildStoredTask(dependencies, { title: 'Waiting', status: 'in_review', dueDate: '2027-01-10' });
    buildStoredTask(dependencies, { title: 'Later', dueDate: '2027-01-11' });

    expect(getStandupText(dependencies, null)).toMatch(
      /Today:\n- PER-1 Finished\n- PER-2 Started\n- PER-3 Due\n\nBlockers:\n- PER-4 Waiting$/,
    );
  });

  test('a repeating task that was completed and has logged time makes one line', () => {
    buildTimeLog(
      dependencies,
      completeAt('2027-01-08T10:00', { repeat: { freq: 'weekly', interval: 1 } }),
    );
    dependencies.clock.setNow('2027-01-11T09:00');

    expect(getStandupText(dependencies, null).match(/PER-1/g)).toHaveLength(1);
  });
});
