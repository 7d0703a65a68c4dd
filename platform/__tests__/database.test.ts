import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from '@/platform/database';
import { selectSnapshot } from '@/repositories/snapshot.repository';
import { parseBackup } from '@/services/backup/backup-reader';
import { serializeBackup } from '@/services/backup/backup-writer';
import { replaceAllData } from '@/services/backup/data-management.service';
import { prepareDatabase } from '@/services/launch.service';
import { buildCompleteData } from '@/test/builders/complete-data';
import { buildFreshInstall, failWrites } from '@/test/builders/dependencies';
import { buildStoredTask, listViewTitles } from '@/test/builders/tasks';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

let dependencies;
let openStatements;

/** Implements the part of SQLiteDatabase that the adapter calls, on sql.js. */
function createExpoConnection(connection) {
  return {
    execSync: (source) => connection.exec(source),
    prepareSync: (source) => {
      const statement = connection.prepare(source);
      openStatements.add(statement);
      return {
        executeForRawResultSync: (parameters) => {
          const rows = [];
          statement.bind(parameters);
          while (statement.step()) rows.push(statement.get());
          return { getAllSync: () => rows };
        },
        finalizeSync: () => {
          statement.free();
          openStatements.delete(statement);
        },
      };
    },
  };
}

beforeEach(async () => {
  openStatements = new Set();
  const install = await buildFreshInstall();
  openDatabaseSync.mockReturnValue(createExpoConnection(install.connection));
  dependencies = { ...install, database: openDatabase() };
  await prepareDatabase(dependencies);
});

test('every entity is written and read through the adapter', async () => {
  const source = await buildCompleteData();

  await replaceAllData(dependencies, parseBackup(Buffer.from(serializeBackup(source))), 'import');

  expect(selectSnapshot(dependencies.database)).toEqual(selectSnapshot(source.database));
});

test('every statement is finalized, also after a failure', () => {
  listViewTitles(dependencies, 'all');
  failWrites(dependencies, 'tasks');

  expect(() => buildStoredTask(dependencies)).toThrow('disk is full');
  expect(openStatements.size).toBe(0);
});
