import { getTableColumns } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Settings } from '@/shared/types/settings';
import { requireValue } from '@/shared/utils/assert';

import { settings } from './schema';

const { id: idColumn, ...settingsColumns } = getTableColumns(settings);

export function hasSettings(database: Database): boolean {
  return database.select({ id: idColumn }).from(settings).get() !== undefined;
}

export function selectSettings(database: Database): Settings {
  return requireValue(database.select(settingsColumns).from(settings).get(), 'settings row');
}

export function insertSettings(database: Database, values: Settings): void {
  database
    .insert(settings)
    .values({ id: 1, ...values })
    .run();
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settings).set(changes).run();
}
