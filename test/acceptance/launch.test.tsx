import { screen } from '@testing-library/react-native';

import { buildDependencies, buildFreshInstall } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';
import { getTaskTitles, pressControl, renderApp, setAppState } from '@/test/support/app';

test('Retry opens the stored data after the database failed to open', async () => {
  const dependencies = await buildDependencies();
  buildStoredTask(dependencies, { dueDate: '2027-01-08' });
  const openDatabase = jest
    .fn(() => dependencies.database)
    .mockImplementationOnce(() => {
      throw new Error('database is locked');
    });
  await renderApp(dependencies, openDatabase);
  expect(screen.getByText('database is locked')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(getTaskTitles()).toEqual(['Write report']);
});

test('a failed migration shows the error screen and leaves the database unchanged', async () => {
  const dependencies = await buildFreshInstall();
  dependencies.connection.run(
    "create table tasks (title text); insert into tasks values ('Existing row')",
  );

  await renderApp(dependencies);

  expect(screen.getByText('Noonmark couldn’t open your data')).toBeOnTheScreen();
  expect(dependencies.connection.exec('select * from tasks')[0].values).toEqual([['Existing row']]);
  expect(
    dependencies.connection.exec("select name from sqlite_schema where name = 'habits'"),
  ).toEqual([]);
});

test('Retry recovers from a render error', async () => {
  const dependencies = await buildDependencies();
  buildStoredTask(dependencies, { dueDate: '2027-01-08' });
  dependencies.connection.run('alter table subtasks rename to unreadable');
  // React reports a caught render error on the console.
  jest.mocked(console.error).mockImplementation(() => undefined);
  await renderApp(dependencies);
  expect(dependencies.loggedErrors).toEqual(['render failed']);

  dependencies.connection.run('alter table unreadable rename to subtasks');
  await pressControl('Retry');

  expect(getTaskTitles()).toEqual(['Write report']);
});

test.each([
  ['Test/Home', 0],
  ['Test/Abroad', 1],
])(
  'returning to the foreground in zone %s reloads the app %i times',
  async (timeZone, expectedCount) => {
    const dependencies = {
      ...(await buildDependencies()),
      reloadApp: jest.fn(async () => undefined),
    };
    await renderApp(dependencies);

    dependencies.clock.timeZone = timeZone;
    await setAppState('active');

    expect(dependencies.reloadApp).toHaveBeenCalledTimes(expectedCount);
  },
);
