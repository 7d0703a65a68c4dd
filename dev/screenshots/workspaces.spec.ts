import { test } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

test('workspaces', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl('Settings');
  await preview.tapControl(/^Workspaces/);
  await captureScreen(preview, 'workspaces');
  await preview.tapControl(/^Northwind/);
  await captureScreen(preview, 'workspaces-menu');
  await preview.tapControl('Delete');
  await captureScreen(preview, 'workspaces-delete');
  await preview.tapControl('Cancel');
  await preview.tapControl(/^Northwind/);
  await preview.tapControl('Archive');
  await captureScreen(preview, 'workspaces-archived');
  await preview.tapControl('New workspace');
  await preview.fillField('Name', 'Acme Labs');
  await preview.fillField('Key prefix', 'ACME');
  await preview.tapControl('Create workspace');
  await captureScreen(preview, 'workspaces-form-invalid');
});

test('projects and labels', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl('Settings');
  await preview.tapControl('Projects and labels');
  await captureScreen(preview, 'projects');
  await preview.tapControl(/^Admin/);
  await captureScreen(preview, 'projects-edit');
  await preview.closeSheet();
  await preview.tapControl('Labels', 'radio');
  await captureScreen(preview, 'labels');
  await preview.tapControl('design');
  await captureScreen(preview, 'labels-edit');
});

test('no labels', async ({ preview }) => {
  await preview.openScenario('empty');
  await preview.tapControl('Settings');
  await preview.tapControl('Projects and labels');
  await preview.tapControl('Labels', 'radio');
  await captureScreen(preview, 'labels-empty');
});
