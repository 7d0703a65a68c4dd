import { buildDependencies } from '@/test/builders/dependencies';
import { buildProject, buildStoredTask, buildTimeLog, buildWorkspace } from '@/test/builders/tasks';

test.each([
  ["update tasks set due_date = '2027-02-31'", 'tasks_due_date'],
  ["update tasks set due_date = 'soon'", 'tasks_due_date'],
  ["update tasks set due_time = '10:00'", 'tasks_undated'],
  ["update tasks set title = ''", 'tasks_title'],
  ["update tasks set status = 'done'", 'tasks_completion'],
  ['update tasks set key_number = 1', 'UNIQUE'],
  [
    "update tasks set workspace_id = (select id from workspaces where prefix = 'ACME')",
    'FOREIGN KEY',
  ],
  ['update time_logs set minutes = 1441', 'time_logs_minutes'],
  ["update time_logs set task_id = 'missing'", 'FOREIGN KEY'],
  ["update workspaces set prefix = 'ab' where prefix = 'PER'", 'workspaces_prefix_letters'],
  ['update projects set is_inbox = 1', 'UNIQUE'],
  ['update settings set focus_min = 181', 'settings_focus_min'],
])('the schema rejects: %s', async (statement, expectedConstraint) => {
  const dependencies = await buildDependencies();
  buildWorkspace(dependencies);
  buildProject(dependencies);
  buildStoredTask(dependencies);
  buildTimeLog(dependencies, buildStoredTask(dependencies));

  expect(() => dependencies.connection.run(statement)).toThrow(expectedConstraint);
});
