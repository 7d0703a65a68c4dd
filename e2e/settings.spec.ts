import { expect } from '@playwright/test';

import { test } from '@/dev/browser/preview-page';

test('dragging the hue slider changes the colour code', async ({ preview, page }) => {
  await preview.openScenario('empty');
  await preview.tapControl('Settings');
  await preview.tapControl('Custom', 'radio');
  await expect(preview.getControl('Colour code', 'textbox')).toHaveValue('#226B50');

  await preview.startTouch(page.getByRole('slider', { name: 'hue' }));
  await preview.moveTouchBy(-190, 0);
  await preview.endTouch();

  await expect(preview.getControl('Colour code', 'textbox')).toHaveValue('#6B2222');
});
