import { test } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

test('timer', async ({ preview }) => {
  await preview.openTab('Focus');
  await captureScreen(preview, 'focus-no-task');
  await preview.tapControl(/^Task:/);
  await captureScreen(preview, 'focus-task-picker');
  await preview.tapControl('Finish homepage wireframes', 'radio');
  await captureScreen(preview, 'focus-idle');
  await preview.tapControl('Start');
  await preview.advanceClock(10);
  await captureScreen(preview, 'focus-running');
  await preview.tapControl('Pause');
  await captureScreen(preview, 'focus-paused');
  await preview.tapControl('Skip');
  await captureScreen(preview, 'focus-skip');
  await preview.tapControl('Cancel');
  await preview.tapControl('Resume');
  await preview.advanceClock(16);
  await captureScreen(preview, 'focus-break');
  await preview.advanceClock(5);
  await captureScreen(preview, 'focus-just-finished');
});

test('stopwatch', async ({ preview }) => {
  await preview.openTab('Focus');
  await preview.tapControl('Stopwatch', 'radio');
  await preview.tapControl('Choose task');
  await preview.tapControl('Weekly status call', 'radio');
  await preview.tapControl('Start');
  await preview.advanceClock(272.4);
  await captureScreen(preview, 'focus-stopwatch');
  await preview.tapControl('Stop');
  await captureScreen(preview, 'focus-stopwatch-confirmation');
});

test('permission denied', async ({ preview }) => {
  await preview.openTab('Focus', 'sample', { notifications: 'denied' });
  await captureScreen(preview, 'focus-permission-denied');
  await preview.tapControl(/^Durations/);
  await preview.fillField('Focus length', '181');
  await preview.tapControl('Save');
  await captureScreen(preview, 'focus-durations-invalid');
});
