import { test } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

test('habits', async ({ preview }) => {
  await preview.openTab('Habits');
  await captureScreen(preview, 'habits');
  await preview.tapControl(/^Read, streak/);
  await captureScreen(preview, 'habits-detail');
  await preview.tapControl(/^Friday 8 January/);
  await captureScreen(preview, 'habits-count');
  await preview.tapControl('Goal met');
  await preview.tapControl('Back');
  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1)
    await preview.tapControl('Add one to Drink water');
  await captureScreen(preview, 'habits-all-done');
  await preview.tapControl('Learn Portuguese');
  await captureScreen(preview, 'habits-archived');
});

test('first habit', async ({ preview }) => {
  await preview.openTab('Habits', 'empty');
  await captureScreen(preview, 'habits-empty');
  await preview.tapControl('Add habit');
  await preview.fillField('Daily goal', '100');
  await preview.tapControl('Friday', 'checkbox');
  await preview.tapControl('Save');
  await captureScreen(preview, 'habits-form-invalid');
  await preview.fillField('Name', 'Stretch');
  await preview.fillField('Daily goal', '2');
  await preview.tapControl('Save');
  await captureScreen(preview, 'habits-none-today');
});
