import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildCompleteData } from '@/test/builders/complete-data';
import {
  advanceTimers,
  getControl,
  pressControl,
  queryControl,
  renderApp,
  renderTab,
} from '@/test/support/app';

const TASK_ROW = /^Renew domain, PER-1/;

function listControls() {
  const isControl = ({ type, props }) => type === 'TextInput' || props.onClick !== undefined;
  return screen.root
    .queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

test.each([
  ['Tasks', ['Add task', 'Choose date']],
  ['Tasks', ['Search', 'Priority']],
  ['Tasks', [TASK_ROW, 'Log time']],
  ['Tasks', [TASK_ROW, /^Labels/, 'New label']],
  ['Tasks', [TASK_ROW, 'Delete task']],
  ['Board', [/^Project/]],
  ['Calendar', [/^Workspace/]],
  ['Focus', [/^Task:/]],
  ['Focus', [/^Durations/]],
  ['Habits', [/^Drink water, streak/, 'Edit habit']],
  ['Reports', [/^Acme \/ Website/, /^Status call.*1h 10m$/]],
  ['Reports', ['Copy standup']],
  ['Reports', ['Timesheet']],
  ['Tasks', ['Settings', /^Workspaces/, 'New workspace']],
  ['Tasks', ['Settings', 'Projects and labels', 'New project']],
  ['Tasks', ['Settings', 'Automatic backups']],
])(
  'every control has a role and a label on %s and after pressing %p',
  async (tabName, buttonNames) => {
    await renderTab(await buildCompleteData(), tabName);
    const controls = listControls();
    for (const name of buttonNames) {
      await pressControl(name);
      controls.push(...listControls());
    }

    expect(controls.length).toBeGreaterThan(6);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);

test('Android Back closes the top sheet before the screen', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  await renderApp(await buildCompleteData());
  for (const name of [TASK_ROW, 'Log time', 'Date: Today']) await pressControl(name);

  await act(async () => [...handlers].reverse().some((handler) => handler()));
  await advanceTimers();

  expect(queryControl('Date worked', 'heading')).toBeNull();
  expect(getControl('Log time', 'heading')).toBeOnTheScreen();
});
