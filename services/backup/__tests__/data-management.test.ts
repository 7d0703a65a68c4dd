import * as fc from 'fast-check';

import { selectSnapshot } from '@/repositories/snapshot.repository';
import { listAutomaticBackups } from '@/services/backup/automatic-backup.service';
import { parseBackup } from '@/services/backup/backup-reader';
import { serializeBackup } from '@/services/backup/backup-writer';
import {
  deleteAllData,
  deleteWorkspaceWithBackup,
  readAutomaticBackup,
  replaceAllData,
} from '@/services/backup/data-management.service';
import { moveCard } from '@/services/board/board.service';
import { getTimerView } from '@/services/focus/timer-view.service';
import { searchOpenTasks } from '@/services/search/search.service';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { createSubtask } from '@/services/tasks/subtask.service';
import { listWorkspaces } from '@/services/workspaces/workspace.service';
import { PRIORITIES, REPEAT_FREQUENCIES, TASK_STATUSES } from '@/shared/types/task';
import { addDays } from '@/shared/utils/dates';
import { buildCompleteData } from '@/test/builders/complete-data';
import { buildDependencies, failWrites } from '@/test/builders/dependencies';
import { buildStoredTask, buildTimeLog, listViewTasks } from '@/test/builders/tasks';

const exportBackup = (dependencies) =>
  parseBackup(new TextEncoder().encode(serializeBackup(dependencies)));

test('export then import restores every record', async () => {
  const text = fc
    .string({
      unit: fc.oneof(
        fc.constantFrom('"', "'", '\\', '\n', '\0', '%'),
        fc.string({ unit: 'grapheme', maxLength: 1 }),
      ),
      maxLength: 30,
    })
    .map((value) => `T${value}`);
  const taskValues = fc.record({
    title: text,
    notes: text,
    priority: fc.constantFrom(...PRIORITIES),
    dueDate: fc.option(
      fc.integer({ min: -40, max: 400 }).map((offset) => addDays('2027-01-08', offset)),
    ),
    repeat: fc.option(
      fc.record({
        freq: fc.constantFrom(...REPEAT_FREQUENCIES),
        interval: fc.integer({ min: 1, max: 365 }),
      }),
    ),
    finalStatus: fc.constantFrom(...TASK_STATUSES),
    subtaskTitles: fc.array(text, { maxLength: 2 }),
    logs: fc.array(fc.record({ minutes: fc.integer({ min: 1, max: 1440 }), note: text }), {
      maxLength: 2,
    }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(taskValues), async (allValues) => {
      const source = await buildCompleteData();
      for (const values of allValues) {
        const task = buildStoredTask(source, values);
        for (const title of values.subtaskTitles) createSubtask(source, task.id, title);
        for (const log of values.logs) buildTimeLog(source, task, log);
        moveCard(source, task.id, { status: values.finalStatus, previousTaskId: null });
      }
      carryOverTasks(source);
      const target = await buildDependencies();

      await replaceAllData(target, exportBackup(source), 'import');

      expect(selectSnapshot(target.database)).toEqual(selectSnapshot(source.database));
    }),
    { seed: 1, numRuns: 25 },
  );
});

describe('with existing data', () => {
  let dependencies;
  let backup;

  beforeEach(async () => {
    dependencies = await buildCompleteData();
    backup = exportBackup(dependencies);
  });

  test('an import leaves the timer idle', async () => {
    await replaceAllData(dependencies, backup, 'import');

    expect(getTimerView(dependencies).timer.status).toBe('idle');
  });

  test('an import rebuilds the search text', async () => {
    await replaceAllData(dependencies, backup, 'import');

    expect(searchOpenTasks(dependencies, 'cafe', 10)).toHaveLength(1);
  });

  test('an import carries overdue tasks over', async () => {
    dependencies.clock.setNow('2027-02-01T10:00');

    await replaceAllData(dependencies, backup, 'import');

    expect(listViewTasks(dependencies, 'today').map((task) => task.dueDate)).toEqual([
      '2027-02-01',
      '2027-02-01',
    ]);
  });

  test.each([
    ['a database write fails half-way', () => failWrites(dependencies, 'habit_entries')],
    [
      'the automatic backup cannot be written',
      () =>
        jest
          .spyOn(dependencies.backupStore, 'writeFile')
          .mockRejectedValue(new Error('disk is full')),
    ],
  ])('an import changes nothing if %s', async (_, causeFailure) => {
    buildStoredTask(dependencies, { title: 'Added after the export' });
    const expectedData = serializeBackup(dependencies);
    causeFailure();

    await expect(replaceAllData(dependencies, backup, 'import')).rejects.toThrow('disk is full');
    expect(serializeBackup(dependencies)).toBe(expectedData);
  });

  test('the five newest automatic backups are kept, even if the clock moves back', async () => {
    for (let importIndex = 0; importIndex < 7; importIndex += 1) {
      dependencies.clock.advanceSeconds(-60);
      await replaceAllData(dependencies, backup, 'import');
    }

    expect(listAutomaticBackups(dependencies).map(({ sequenceNumber }) => sequenceNumber)).toEqual([
      7, 6, 5, 4, 3,
    ]);
  });

  test('a deleted workspace can be restored from its automatic backup', async () => {
    const expectedSnapshot = selectSnapshot(dependencies.database);
    await deleteWorkspaceWithBackup(dependencies, listWorkspaces(dependencies)[1].id);

    const [{ fileName }] = listAutomaticBackups(dependencies);
    await replaceAllData(
      dependencies,
      await readAutomaticBackup(dependencies, fileName),
      'restore',
    );

    expect(selectSnapshot(dependencies.database)).toEqual(expectedSnapshot);
  });

  test('deleteAllData removes automatic backups and cached exports', async () => {
    await replaceAllData(dependencies, backup, 'import');
    await dependencies.fileTransfer.shareFile({ baseName: 'timesheet', type: 'csv', content: '' });

    await deleteAllData(dependencies);

    expect([
      ...dependencies.backupStore.listFileNames(),
      ...dependencies.fileTransfer.sharedFiles,
    ]).toEqual([]);
  });
});
