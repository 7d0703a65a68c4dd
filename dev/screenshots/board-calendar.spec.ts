import { LONG_PRESS_MS, test } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

test('board', async ({ preview }) => {
  await preview.openTab('Board');
  await captureScreen(preview, 'board');
  await preview.startTouch(preview.getControl(/^Review checkout copy/), LONG_PRESS_MS);
  await preview.moveTouchBy(40, -170);
  await captureScreen(preview, 'board-drag');
  await preview.moveTouchTo(await preview.getCenter(preview.getControl(/^Done,/)));
  await captureScreen(preview, 'board-drag-tile');
  await preview.endTouch();
  await preview.tapControl(/^Done,/);
  await captureScreen(preview, 'board-done');
  await preview.tapControl(/^Project:/);
  await captureScreen(preview, 'board-filter');
  await preview.tapControl('Personal / Home', 'radio');
  await preview.tapControl(/^In Review,/);
  await captureScreen(preview, 'board-empty-column');
});

test('empty board', async ({ preview }) => {
  await preview.openTab('Board', 'empty');
  await captureScreen(preview, 'board-empty');
});

test('calendar', async ({ preview }) => {
  await preview.openTab('Calendar');
  await preview.tapControl(/^Wednesday 13 January/);
  await captureScreen(preview, 'calendar-empty-day');
  await preview.tapControl('Tasks', 'tab');
  await preview.tapControl(/^Focus on/);
  await preview.tapControl('Calendar', 'tab');
  await preview.tapControl(/^Tuesday 12 January/);
  await captureScreen(preview, 'calendar');
});

test('crowded day', async ({ preview }) => {
  await preview.openTab('Calendar', 'large', { tasks: '5000', now: '2027-05-12T10:00' });
  await captureScreen(preview, 'calendar-crowded-day');
});
