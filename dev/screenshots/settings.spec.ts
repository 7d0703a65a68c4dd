import { readFile } from 'node:fs/promises';

import { test } from '@/dev/browser/preview-page';
import { THEME_PALETTES } from '@/shared/theme/palettes';

import { captureScreen } from './capture';

const LOW_CONTRAST_PAIRS = {
  'yellow-on-white': { accent: '#FFFF00', background: '#FFFFFF' },
  'red-on-red': { accent: '#E00000', background: '#D01030' },
};

test('themes', async ({ preview }) => {
  await preview.openScenario('sample');
  for (const { label } of Object.values(THEME_PALETTES)) {
    await preview.tapControl('Settings');
    await preview.tapControl(label, 'radio');
    await preview.tapControl('Back');
    await captureScreen(preview, `theme-${label.toLowerCase()}`);
  }
});

for (const [name, { accent, background }] of Object.entries(LOW_CONTRAST_PAIRS)) {
  test(`custom colours: ${name}`, async ({ preview }) => {
    await preview.openScenario('sample');
    await preview.tapControl('Settings');
    await preview.tapControl('Custom', 'radio');
    await preview.fillField('Colour code', accent);
    await preview.tapControl('Background', 'radio');
    await preview.fillField('Colour code', background);
    await captureScreen(preview, `theme-picker-${name}`);
    await preview.tapControl('Save');
    await preview.tapControl('Back');
    await captureScreen(preview, `theme-${name}`);
  });
}

test('settings and data', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl('Settings');
  await captureScreen(preview, 'settings');
  await preview.tapControl(/^Week starts on/);
  await captureScreen(preview, 'settings-week-start');
  await preview.closeSheet();
  await preview.tapControl('Automatic backups');
  await captureScreen(preview, 'settings-backups-empty');
  await preview.tapControl('Back');
  await preview.tapControl('Export JSON');
  await captureScreen(preview, 'settings-export');

  const backupText = await readFile(await preview.shareFile(), 'utf8');
  await preview.importFile(backupText.replace('"dueDate":"2027-01-08"', '"dueDate":"2027-02-31"'));
  await captureScreen(preview, 'settings-import-refusal');
  await preview.tapControl('OK');
  await preview.importFile(backupText);
  await captureScreen(preview, 'settings-import-confirmation');
  await preview.tapControl('Replace');
  await preview.tapControl('Automatic backups');
  await captureScreen(preview, 'settings-backups');
  await preview.tapControl('Back');
  await preview.scrollBy(900);
  await captureScreen(preview, 'settings-data');
  await preview.tapControl('Delete all data');
  await captureScreen(preview, 'settings-delete-all');
});
