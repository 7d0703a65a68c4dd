// The fixtures are data that a release stored. Never edit them; add new ones for a new version.
import { readFileSync } from 'node:fs';

import { parseBackup } from '@/services/backup/backup-reader';
import { serializeBackup } from '@/services/backup/backup-writer';
import { replaceAllData } from '@/services/backup/data-management.service';
import { prepareDatabase } from '@/services/launch.service';
import { buildDependencies, buildFreshInstall } from '@/test/builders/dependencies';

const backupBytes = readFileSync('test/fixtures/backup-v1.json');
const { version, exportedAt, timerState, ...expectedRecords } = JSON.parse(backupBytes.toString());

test('a version 1 backup imports with every record', async () => {
  const dependencies = await buildDependencies();

  await replaceAllData(dependencies, parseBackup(backupBytes), 'import');

  expect(JSON.parse(serializeBackup(dependencies))).toMatchObject(expectedRecords);
});

test('a version 1 database opens with every record and its running timer', async () => {
  const dependencies = await buildFreshInstall();
  dependencies.connection.run(readFileSync('test/fixtures/database-v1.sql', 'utf8'));

  await prepareDatabase(dependencies);

  expect(JSON.parse(serializeBackup(dependencies))).toMatchObject({
    ...expectedRecords,
    timerState,
  });
});
