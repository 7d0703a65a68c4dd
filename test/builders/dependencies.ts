import { prepareDatabase } from '@/services/launch.service';
import { createFakeAdapters } from '@/test/fakes/adapters';
import { FakeClock } from '@/test/fakes/clock';
import { openMemoryDatabase } from '@/test/fakes/database';

/** Friday. */
const DEFAULT_NOW = '2027-01-08T10:00';

/** Fakes and an empty database file, as on a new phone. */
export async function buildFreshInstall(now = DEFAULT_NOW) {
  return { ...createFakeAdapters(new FakeClock(now)), ...(await openMemoryDatabase()) };
}

/** Fakes and a migrated database in its first-launch state. */
export async function buildDependencies(now = DEFAULT_NOW) {
  const dependencies = await buildFreshInstall(now);
  await prepareDatabase(dependencies);
  return dependencies;
}

/** Makes every `operation` on `tableName` fail, as a full disk would. */
export function failWrites({ connection }, tableName, operation = 'insert') {
  connection.run(
    `create trigger fail_write before ${operation} on ${tableName} begin select raise(abort, 'database or disk is full'); end`,
  );
}
