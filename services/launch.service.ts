import { migrateDatabase } from '@/repositories/migrate';
import { hasSettings, insertSettings } from '@/repositories/settings.repository';
import { upsertTimer } from '@/repositories/timer.repository';
import { runTransaction } from '@/repositories/transaction';
import type { Dependencies } from '@/shared/types/dependencies';
import { INITIAL_TIMER } from '@/shared/types/focus';
import { DEFAULT_THEME_SETTINGS } from '@/shared/types/settings';
import { toLocalDate } from '@/shared/utils/dates';

import { carryOverTasks } from './tasks/carry-over.service';
import { createWorkspace } from './workspaces/workspace.service';

/** Brings the stored data up to date before the first screen renders. */
export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  await migrateDatabase(dependencies.database);
  if (!hasSettings(dependencies.database)) createInitialData(dependencies);
  carryOverTasks(dependencies);
}

/** Creates the first-launch state in an empty database. */
export function createInitialData(dependencies: Dependencies): void {
  const { database, clock, deviceLocale } = dependencies;
  runTransaction(database, () => {
    const workspace = createWorkspace(dependencies, {
      name: 'Personal',
      prefix: 'PER',
      color: 'green',
    });
    upsertTimer(database, INITIAL_TIMER, null);
    insertSettings(database, {
      ...DEFAULT_THEME_SETTINGS,
      focusMin: 25,
      shortBreakMin: 5,
      longBreakMin: 15,
      longBreakEvery: 4,
      weekStart: deviceLocale.getWeekStart(),
      selectedWorkspaceId: workspace.id,
      lastUsedWorkspaceId: workspace.id,
      lastRolloverDate: toLocalDate(clock.getNow()),
      taskRemindersEnabled: true,
    });
  });
}
