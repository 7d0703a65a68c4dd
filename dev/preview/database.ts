import { sql } from 'drizzle-orm';

import type { AppProps } from '@/app/App';
import { seedGeneratedData } from '@/dev/data/generated';
import { seedLongTextData } from '@/dev/data/long-text';
import { seedSampleData } from '@/dev/data/sample';
import { prepareDatabase } from '@/services/launch.service';
import type { Database, Dependencies } from '@/shared/types/dependencies';
import { requireValue } from '@/shared/utils/assert';
import { openMemoryDatabase } from '@/test/fakes/database';

const STORAGE_KEY = 'noonmark-preview-database';

const SCENARIOS: Record<string, (dependencies: Dependencies, parameters: URLSearchParams) => void> =
  {
    empty: () => undefined,
    sample: seedSampleData,
    large: (dependencies, parameters) =>
      seedGeneratedData(dependencies, {
        taskCount: Number(parameters.get('tasks') ?? 50_000),
        seed: Number(parameters.get('seed') ?? 1),
      }),
    'long-text': seedLongTextData,
    'write-failure': (dependencies) => {
      seedSampleData(dependencies);
      dependencies.database.run(
        sql`create trigger fail_insert before insert on tasks begin select raise(abort, 'database or disk is full'); end`,
      );
    },
  };

/** A scenario starts from its seed data on each load. Without one, the data survives a reload. */
export async function openPreviewDatabase(
  adapters: AppProps['adapters'],
  parameters: URLSearchParams,
): Promise<Database> {
  const scenarioName = parameters.get('scenario');
  if (scenarioName === null) return openPersistentDatabase();

  const seedScenario = requireValue(SCENARIOS[scenarioName], `scenario ${scenarioName}`);
  const { database } = await openMemoryDatabase();
  await prepareDatabase({ ...adapters, database });
  seedScenario({ ...adapters, database }, parameters);
  return database;
}

async function openPersistentDatabase(): Promise<Database> {
  const storedFile = localStorage.getItem(STORAGE_KEY);
  const { database, connection } = await openMemoryDatabase(
    storedFile === null ? undefined : Uint8Array.fromBase64(storedFile),
  );
  window.addEventListener('pagehide', () => {
    localStorage.setItem(STORAGE_KEY, connection.export().toBase64());
    // export() reopens the connection, which resets its pragmas.
    connection.run('pragma foreign_keys = on');
  });
  return database;
}
