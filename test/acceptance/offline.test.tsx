import { screen } from '@testing-library/react-native';

import { buildCompleteData } from '@/test/builders/complete-data';
import { getControl, pressControl, renderApp } from '@/test/support/app';

test('acceptance check 12: every tab works without using a network API', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, {
    fetch: networkApi,
    XMLHttpRequest: networkApi,
    WebSocket: networkApi,
  });
  const dependencies = await buildCompleteData();
  await renderApp(dependencies);

  for (const tabName of ['Board', 'Calendar', 'Focus', 'Habits', 'Reports']) {
    await pressControl(tabName, 'tab');
    expect(getControl(tabName, 'heading')).toBeOnTheScreen();
  }

  expect(networkApi).not.toHaveBeenCalled();
  expect(dependencies.loggedErrors).toEqual([]);
});

test('acceptance check 12: true black makes the screen, tab bar and root view pure black', async () => {
  const dependencies = await buildCompleteData();
  const setRootViewColor = jest.spyOn(dependencies, 'setRootViewColor');
  await renderApp(dependencies);
  await pressControl('Settings');

  await pressControl('True black', 'switch');
  await pressControl('Back');

  expect(screen.getByTestId('app-background')).toHaveStyle({ backgroundColor: '#000000' });
  expect(getControl('Tasks', 'tab').parent).toHaveStyle({ backgroundColor: '#000000' });
  expect(setRootViewColor).toHaveBeenLastCalledWith('#000000');
});
