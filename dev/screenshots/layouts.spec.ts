import { test, type PreviewPage } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

async function captureMainScreens(preview: PreviewPage, prefix: string): Promise<void> {
  await captureScreen(preview, `${prefix}-tasks`);
  await preview.tapControl('Add task');
  await captureScreen(preview, `${prefix}-quick-add`);
  await preview.closeSheet();
  await preview.tapControl(/^Up next/);
  await captureScreen(preview, `${prefix}-detail`);
  await preview.tapControl('Focus');
  for (const tabName of ['Focus', 'Board', 'Calendar', 'Habits', 'Reports']) {
    await preview.tapControl(tabName, 'tab');
    await captureScreen(preview, `${prefix}-${tabName.toLowerCase()}`);
  }
  await preview.tapControl('Settings');
  await captureScreen(preview, `${prefix}-settings`);
  await preview.tapControl(/^Workspaces/);
  await captureScreen(preview, `${prefix}-workspaces`);
}

test('small phone', async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.setSafeAreaInsets(20, 0);
  await preview.openScenario('sample');
  await captureMainScreens(preview, 'small');
});

test('large phone', async ({ preview, page }) => {
  await page.setViewportSize({ width: 430, height: 932 });
  await preview.setSafeAreaInsets(59, 34);
  await preview.openScenario('sample');
  await captureMainScreens(preview, 'large');
});

test('large system text', async ({ preview }) => {
  await preview.openScenario('sample', { fontScale: '2' });
  await captureMainScreens(preview, 'large-text');
});

test('forms in the space above an open keyboard', async ({ preview, page }) => {
  await page.setViewportSize({ width: 390, height: 508 });
  await preview.openScenario('sample');
  await preview.tapControl('Habits', 'tab');
  await preview.tapControl('Add habit');
  await captureScreen(preview, 'keyboard-habit');
  await preview.closeSheet();
  await preview.tapControl('Tasks', 'tab');
  await preview.tapControl('Add task');
  await preview.fillField('New task', 'Call the bank every friday 7pm !high #Finance @phone');
  await captureScreen(preview, 'keyboard-quick-add');
  await preview.closeSheet();
  await captureScreen(preview, 'keyboard-discard');
});

test('longest text', async ({ preview }) => {
  await preview.openScenario('long-text');
  await captureMainScreens(preview, 'long-text');
});

test('true black', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl('Settings');
  await preview.tapControl('True black', 'switch');
  await preview.tapControl('Back');
  await captureMainScreens(preview, 'true-black');
});
