import { expect } from '@playwright/test';

import { test } from '@/dev/browser/preview-page';

async function swipeRow(preview, deltaX) {
  await preview.openScenario('sample');
  const row = preview.getControl(/^Renew domain name/);
  await preview.startTouch(row);
  await preview.moveTouchBy(deltaX, 0);
  await preview.endTouch();
  return row;
}

test('a right swipe completes a task', async ({ preview }) => {
  await expect(await swipeRow(preview, 130)).toBeHidden();

  await preview.tapControl('Completed', 'tab');

  await expect(preview.getControl('Renew domain name', 'checkbox')).toBeChecked();
});

test('Undo restores a task that a left swipe deleted', async ({ preview }) => {
  const row = await swipeRow(preview, -130);
  await expect(row).toBeHidden();

  await preview.tapControl('Undo');

  await expect(row).toBeVisible();
});

test('a short swipe neither completes nor opens the task', async ({ preview, page }) => {
  await swipeRow(preview, 50);
  await page.waitForTimeout(600);

  await expect(preview.getControl('Renew domain name', 'checkbox')).not.toBeChecked();
});

test('the view pills stay on screen when a vertical drag scrolls the header away', async ({
  preview,
  page,
}) => {
  await preview.openScenario('large', { tasks: '5000' });

  await preview.startTouch(page.getByRole('checkbox').nth(3));
  await preview.moveTouchBy(0, -300);
  await preview.endTouch();

  await expect(preview.getControl('Settings')).not.toBeInViewport();
  await expect(preview.getControl('Inbox', 'tab')).toBeInViewport();
});

test('scrolling loads the pages after the first', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl('Completed', 'tab');

  await expect(async () => {
    await preview.scrollBy(2000);
    await expect(preview.getControl(/Oct 2026$/, 'heading').first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('dragging a subtask handle stores the new order', async ({ preview, page }) => {
  await preview.openScenario('sample');
  await preview.tapControl(/^Finish homepage wireframes/);

  await preview.startTouch(preview.getControl('Reorder Hero and navigation'), 300);
  await preview.moveTouchBy(0, 92);
  await preview.endTouch();
  await page.waitForTimeout(500);
  await preview.tapControl('Back');
  await preview.tapControl(/^Finish homepage wireframes/);

  await expect(preview.getControl(/^Subtask:/, 'textbox').nth(2)).toHaveValue(
    'Hero and navigation',
  );
});

test('a task survives a reload', async ({ preview, page }) => {
  await page.goto('/');
  await preview.tapControl('Add your first task');
  await expect(preview.getControl('New task', 'textbox')).toBeFocused();
  await page.keyboard.type('Send invoice');
  await page.keyboard.press('Enter');
  await expect(preview.getControl('Send invoice', 'checkbox')).toBeVisible();

  await page.reload();

  await expect(preview.getControl('Send invoice', 'checkbox')).toBeVisible();
});

test('the second tap of a double tap on Add does not reach the tab bar', async ({
  preview,
  page,
}) => {
  await preview.openScenario('empty');
  await preview.tapControl('Add task');
  await preview.fillField('New task', 'Send invoice');
  const { x, y } = await preview.getCenter(preview.getControl('Add'));

  // One script, so that a slow machine cannot stretch the interval between the taps.
  await page.evaluate(
    async (point) => {
      document.elementFromPoint(point.x, point.y).click();
      await new Promise((resolve) => setTimeout(resolve, 100));
      document.elementFromPoint(point.x, point.y).click();
    },
    { x, y },
  );

  await expect(preview.getControl('Send invoice', 'checkbox')).toHaveCount(1);
});

test('the next row takes the position of a completed task', async ({ preview }) => {
  await preview.openScenario('sample');
  const expectedCenter = await preview.getCenter(
    preview.getControl('Weekly status call', 'checkbox'),
  );

  await preview.tapControl('Weekly status call', 'checkbox');

  await expect
    .poll(() => preview.getCenter(preview.getControl('Review checkout copy', 'checkbox')))
    .toEqual(expectedCenter);
});
