import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { toast } from 'sonner-native';

import { App } from '@/app/App';

const ANIMATION_END_MS = 500;

const appStateListeners = new Set();

beforeEach(() => {
  toast.dismiss();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTimers(milliseconds = ANIMATION_END_MS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real app on the database and fakes in `dependencies`. */
export async function renderApp(dependencies, openDatabase = () => dependencies.database) {
  await render(<App adapters={dependencies} openDatabase={openDatabase} />);
  await advanceTimers();
}

/** Unmounts the app, runs `whileClosed`, and mounts the app again on the same database. */
export async function restartApp(dependencies, whileClosed = () => undefined) {
  await screen.unmount();
  whileClosed();
  await renderApp(dependencies);
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTimers();
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function queryControl(name, role = 'button') {
  return screen.queryByRole(role, { name });
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(getControl(name, role));
  await advanceTimers();
}

export async function renderTab(dependencies, tabName) {
  await renderApp(dependencies);
  await pressControl(tabName, 'tab');
}

/** Moves the fake clock and lets the app's timers notice. */
export async function advanceClock({ clock }, seconds) {
  clock.advanceSeconds(seconds);
  await advanceTimers();
  await advanceTimers();
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function runScreenReaderAction(name, actionName) {
  await fireEvent(getControl(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}

export async function swipeTask(taskKey, translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${taskKey}`), [
      { translationX: 0 },
      { translationX },
    ]),
  );
  await advanceTimers();
  await advanceTimers();
}

export async function quickAddTask(text) {
  await pressControl('Add task');
  await typeText('New task', text);
  await pressControl('Add');
}

/** Returns the titles of the visible task rows, in order. */
export function getTaskTitles() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}
