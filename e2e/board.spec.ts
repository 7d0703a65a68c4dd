import { expect } from '@playwright/test';

import { LONG_PRESS_MS, test } from '@/dev/browser/preview-page';

test.beforeEach(({ preview }) => preview.openTab('Board'));

const liftCard = (preview, title) =>
  preview.startTouch(preview.getControl(new RegExp(`^${title}`)), LONG_PRESS_MS);

/** Sorts by position, because recycled cells are not in document order. */
function readColumnTitles(page, status) {
  return page
    .getByTestId(`column-${status}`)
    .getByRole('button', { name: /, [A-Z]+-\d+/ })
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.ariaLabel.split(',')[0]),
    );
}

test('a card drops between two cards of the next column', async ({ preview, page }) => {
  const { y } = await preview.getCenter(preview.getControl(/^Finish homepage/));
  await liftCard(preview, 'Weekly status call');

  await preview.moveTouchTo({ x: 345, y: y + 30 });
  await preview.endTouch();

  await expect
    .poll(() => readColumnTitles(page, 'in_progress'))
    .toEqual(['Finish homepage wireframes', 'Weekly status call', 'Draft quarterly roadmap']);
});

test('a card drops on the Done tile', async ({ preview, page }) => {
  await liftCard(preview, 'Renew domain name');

  await preview.moveTouchTo(await preview.getCenter(preview.getControl(/^Done,/)));
  await preview.endTouch();

  await expect
    .poll(async () => (await readColumnTitles(page, 'done'))[0])
    .toBe('Renew domain name');
});

test('a card moves within its column', async ({ preview, page }) => {
  await liftCard(preview, 'Chase last');

  await preview.moveTouchBy(0, 220);
  await preview.endTouch();

  await expect
    .poll(async () => (await readColumnTitles(page, 'todo')).slice(0, 3))
    .toEqual(['Renew domain name', 'Weekly status call', 'Chase last month’s invoice']);
});

test('the card under the finger is lifted after the column was scrolled', async ({
  preview,
  page,
}) => {
  await preview.scrollBy(600);
  await preview.waitForTransition();
  await liftCard(preview, 'Plan usability test');

  await preview.moveTouchTo(await preview.getCenter(preview.getControl(/^In Review,/)));
  await preview.endTouch();

  await expect
    .poll(() => readColumnTitles(page, 'in_review'))
    .toEqual(['Plan usability test', 'Brand colour sign-off']);
});

test('a card leaves Done after the board was scrolled sideways', async ({ preview, page }) => {
  await preview.tapControl(/^Done,/);
  await liftCard(preview, 'Export hero images');

  await preview.moveTouchTo(await preview.getCenter(preview.getControl(/^In Review,/)));
  await preview.endTouch();

  await expect.poll(() => readColumnTitles(page, 'in_review')).toContain('Export hero images');
});

test('holding a card at the right edge scrolls the board', async ({ preview, page }) => {
  await liftCard(preview, 'Renew domain name');

  await preview.moveTouchTo({ x: 382, y: 500 });

  await expect(page.getByTestId('column-done')).toBeInViewport({ ratio: 0.9 });
});

test('holding a card at the bottom edge scrolls the column', async ({ preview }) => {
  await liftCard(preview, 'Renew domain name');

  await preview.moveTouchTo({ x: 160, y: 735 });

  await expect(preview.getControl(/^Add the Contoso report/)).toBeInViewport();
});

test('a cancelled drag leaves the order unchanged', async ({ preview, page }) => {
  await liftCard(preview, 'Chase last');
  await preview.moveTouchBy(0, 220);
  await expect(page.getByTestId('dragged-card')).toBeVisible();

  await preview.endTouch('touchCancel');

  await expect(page.getByTestId('dragged-card')).toBeHidden();
  expect((await readColumnTitles(page, 'todo'))[0]).toBe('Chase last month’s invoice');
});
