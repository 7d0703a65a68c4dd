import { readFile } from 'node:fs/promises';

import { test } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

const PRINTED_REPORTS = [
  {
    name: 'empty-week',
    scenario: 'empty',
    workspace: 'Personal',
    period: 'Weekly',
    now: '2027-01-08T17:00',
  },
  {
    name: 'client-week',
    scenario: 'sample',
    workspace: 'Acme',
    period: 'Weekly',
    now: '2027-01-08T17:00',
  },
  {
    name: 'busy-month',
    scenario: 'large',
    workspace: 'All Workspaces',
    period: 'Monthly',
    now: '2027-02-01T09:00',
  },
];

test('reports', async ({ preview }) => {
  await preview.openTab('Reports');
  for (const period of ['Daily', 'Monthly', 'Weekly']) {
    await preview.tapControl(period, 'radio');
    await captureScreen(preview, `reports-${period.toLowerCase()}`);
  }
  for (const [name, button] of Object.entries({
    standup: 'Copy standup',
    timesheet: 'Timesheet',
    pdf: 'PDF',
  })) {
    await preview.tapControl(button);
    await captureScreen(preview, `reports-${name}`);
    await preview.closeSheet();
  }
  await preview.tapControl(/^Acme \/ Website/);
  await preview.scrollBy(520);
  await captureScreen(preview, 'reports-project');
});

test('empty period', async ({ preview }) => {
  await preview.openTab('Reports', 'empty');
  await captureScreen(preview, 'reports-empty');
});

for (const { name, scenario, workspace, period, now } of PRINTED_REPORTS) {
  test(`printed report: ${name}`, async ({ preview, page }) => {
    await preview.openTab('Reports', scenario, { tasks: '20000', now });
    await preview.tapControl(/^Workspace:/);
    await preview.tapControl(workspace, 'radio');
    await preview.tapControl(period, 'radio');
    if (period === 'Monthly') await preview.tapControl('Previous month');
    await preview.tapControl('PDF');

    const html = await readFile(await preview.shareFile(), 'utf8');
    await page.goto('about:blank');
    await page.setContent(html);
    await page.pdf({
      path: `screenshots/${test.info().project.name}/report-${name}.pdf`,
      format: 'A4',
      margin: { top: 56, right: 56, bottom: 56, left: 56 },
    });
  });
}
