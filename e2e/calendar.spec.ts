import { expect } from '@playwright/test';

import { test } from '@/dev/browser/preview-page';

test('a left swipe shows the next month', async ({ preview }) => {
  await preview.openTab('Calendar');

  await preview.startTouch(preview.getControl(/^Saturday 16 January/));
  await preview.moveTouchBy(-160, 0);
  await preview.endTouch();

  await expect(preview.getControl('February 2027', 'heading')).toBeVisible();
});
