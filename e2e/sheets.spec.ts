import { expect } from '@playwright/test';

import { test } from '@/dev/browser/preview-page';

test('a sheet that is taller than the screen scrolls by touch', async ({ preview }) => {
  await preview.openTab('Focus');
  await preview.tapControl(/^Task:/);

  await preview.startTouch(preview.getControl('Present wireframes', 'radio'));
  await preview.moveTouchBy(0, -400);
  await preview.endTouch();

  await expect(preview.getControl('Submit tax return', 'radio')).toBeInViewport();
});

test('dragging a sheet down closes it', async ({ preview, page }) => {
  await preview.openScenario('sample');
  await preview.tapControl(/^Workspace:/);

  await preview.startTouch(page.getByRole('slider', { name: 'handle' }));
  await preview.moveTouchBy(0, 260);
  await preview.endTouch();

  await expect(preview.getControl('Workspace', 'heading')).toBeHidden();
});
