import { LONG_PRESS_MS, test } from '@/dev/browser/preview-page';

import { captureScreen } from './capture';

const VIEWS = {
  today: 'Today',
  week: 'Next 7 Days',
  inbox: 'Inbox',
  all: 'All',
  completed: 'Completed',
};

for (const scenario of ['empty', 'sample']) {
  test(`smart views of the ${scenario} scenario`, async ({ preview }) => {
    await preview.openScenario(scenario);
    for (const [viewId, viewName] of Object.entries(VIEWS)) {
      await preview.tapControl(viewName, 'tab');
      await captureScreen(preview, `tasks-${scenario}-${viewId}`);
    }
  });
}

test('task list gestures', async ({ preview }) => {
  await preview.openScenario('sample', { now: '2027-01-08T21:30' });
  await preview.startTouch(preview.getControl(/^Renew domain name/));
  await preview.moveTouchBy(120, 0);
  await captureScreen(preview, 'tasks-swipe-complete');
  await preview.moveTouchBy(-240, 0);
  await captureScreen(preview, 'tasks-swipe-delete');
  await preview.endTouch();
  await captureScreen(preview, 'tasks-undo');
  await preview.tapControl(/^Workspace:/);
  await captureScreen(preview, 'tasks-switcher');
});

test('hundreds of tasks', async ({ preview }) => {
  await preview.openScenario('large', { tasks: '20000' });
  await preview.scrollBy(500);
  await captureScreen(preview, 'tasks-scrolled');
});

test('quick add', async ({ preview }) => {
  await preview.openScenario('write-failure');
  await preview.tapControl('Add task');
  await captureScreen(preview, 'quick-add-empty');
  await preview.tapControl('Add');
  await captureScreen(preview, 'quick-add-invalid');
  await preview.fillField('New task', 'Pay rent #');
  await captureScreen(preview, 'quick-add-suggestions');
  await preview.fillField('New task', 'Call the bank tomorrow 7pm !high #Finance @phone');
  await captureScreen(preview, 'quick-add-chips');
  await preview.tapControl('Add');
  await captureScreen(preview, 'quick-add-failed');
});

test('task detail', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl(/^Finish homepage wireframes/);
  await captureScreen(preview, 'detail');
  for (const property of ['Due', 'Repeat', 'Priority', 'Workspace', 'Project', 'Labels']) {
    await preview.tapControl(new RegExp(`^${property}:`));
    await captureScreen(preview, `detail-${property.toLowerCase()}`);
    await preview.closeSheet();
  }
  await preview.tapControl(/^Due:/);
  await preview.tapControl(/^Time:/);
  await captureScreen(preview, 'detail-time-picker');
  await preview.tapControl('Cancel');
  await preview.tapControl('Done');
  await preview.tapControl(/^Repeat:/);
  await preview.tapControl('Custom', 'radio');
  await captureScreen(preview, 'detail-custom-repeat');
  await preview.closeSheet();
  await preview.tapControl('Delete task');
  await captureScreen(preview, 'detail-delete');
  await preview.tapControl('Cancel');
  await captureScreen(preview, 'detail-end');
  await preview.tapControl('Log time');
  await preview.fillField('Time spent', '1441');
  await preview.tapControl('Save');
  await captureScreen(preview, 'detail-log-time-invalid');
});

test('quick actions', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.startTouch(preview.getControl(/^Renew domain name/), LONG_PRESS_MS);
  await preview.endTouch();
  await captureScreen(preview, 'tasks-quick-actions');
  await preview.closeSheet();
  await preview.tapControl('Reschedule');
  await captureScreen(preview, 'tasks-reschedule');
});

test('search', async ({ preview }) => {
  await preview.openScenario('sample');
  await preview.tapControl('Search');
  await preview.fillField('Search tasks', 'pricing');
  await captureScreen(preview, 'search');
  await preview.tapControl('Label');
  await preview.tapControl('phone', 'radio');
  await captureScreen(preview, 'search-empty');
});

test('launch failure', async ({ preview }) => {
  await preview.openScenario('missing');
  await captureScreen(preview, 'launch-failure');
});
