import { expect } from '@playwright/test';

import { test } from '@/dev/browser/preview-page';

test('every tab works offline and makes no request', async ({ preview, page, context }) => {
  await preview.openScenario('sample');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await preview.tapControl('Renew domain name', 'checkbox');
  for (const [tabName, buttonName] of [
    ['Board', /^Done,/],
    ['Calendar', 'Next month'],
    ['Focus', 'Start'],
    ['Habits', 'Add one to Read'],
    ['Reports', 'Copy standup'],
  ]) {
    await preview.tapControl(tabName, 'tab');
    await preview.tapControl(buttonName);
  }

  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
