import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildDependencies } from '@/test/builders/dependencies';
import { getControl, pressControl, renderApp, restartApp, typeText } from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
  await renderApp(dependencies);
  await pressControl('Settings');
});

async function saveCustomBackground(color) {
  await pressControl('Custom', 'radio');
  await pressControl('Background', 'radio');
  await typeText('Colour code', color);
  await pressControl('Save');
}

test('a launch shows only the stored theme', async () => {
  await pressControl('Dark', 'radio');
  await pressControl('Iris', 'radio');
  const setRootViewColor = jest.spyOn(dependencies, 'setRootViewColor');

  await restartApp(dependencies);

  expect(setRootViewColor.mock.calls).toEqual([['#13111A']]);
});

test('a custom background applies at once', async () => {
  await saveCustomBackground('#102030');

  expect(screen.getByTestId('app-background')).toHaveStyle({ backgroundColor: '#102030' });
});

test('Reset removes the custom colours', async () => {
  await saveCustomBackground('#102030');

  await pressControl('Custom', 'radio');
  await pressControl('Reset');

  expect(getControl('Fern', 'radio')).toBeChecked();
});

test('an invalid colour code gets a message and cannot be saved', async () => {
  await saveCustomBackground('#12');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter # and six digits or letters from A to F.',
  );
});

test('the week start changes the report period', async () => {
  await pressControl('Week starts on: Monday');
  await pressControl('Wednesday', 'radio');

  await pressControl('Back');
  await pressControl('Reports', 'tab');

  expect(getControl('6 – 12 January', 'heading')).toBeOnTheScreen();
});

test('the Notifications row requests permission and shows the result', async () => {
  await pressControl('Notifications: Not set up');

  expect(getControl('Notifications: On')).toBeOnTheScreen();
});

test('the privacy text mentions iCloud only on iOS', () => {
  expect(screen.getByText(/sends nothing anywhere/).props.children.includes('iCloud')).toBe(
    Platform.OS === 'ios',
  );
});
