import { addHabit } from '@/services/habits/habit.service';
import { createWorkspace, switchWorkspace } from '@/services/workspaces/workspace.service';
import type { Dependencies } from '@/shared/types/dependencies';
import { MAX_TITLE_LENGTH } from '@/shared/types/task';
import { MAX_NAME_LENGTH } from '@/shared/types/workspace';
import { getOrderedWeekdays } from '@/shared/utils/dates';

import { seedTask } from './sample';

function padText(start: string, length: number): string {
  return start.padEnd(length, ' with every regional office and all of their partners');
}

/** Writes names and titles of the longest allowed length. */
export function seedLongTextData(dependencies: Dependencies): void {
  const workspace = createWorkspace(dependencies, {
    name: padText('Worldwide Wholesale', MAX_NAME_LENGTH),
    prefix: 'WWWWWW',
    color: 'red',
  });
  switchWorkspace(dependencies, workspace.id);
  addHabit(dependencies, {
    name: padText('Check in', MAX_NAME_LENGTH),
    goalCount: 99,
    unit: padText('calls', MAX_NAME_LENGTH),
    weekdays: getOrderedWeekdays(0),
    color: 'teal',
  });
  seedTask(dependencies, {
    prefix: workspace.prefix,
    projectName: padText('Replatforming', MAX_NAME_LENGTH),
    title: padText('Agree the migration plan', MAX_TITLE_LENGTH),
    notes: padText('Check the dates', 200),
    labelNames: [padText('waiting', MAX_NAME_LENGTH), 'legal'],
    dayOffset: -120,
    dueTime: '23:30',
    priority: 'high',
    repeat: { freq: 'monthly', interval: 12 },
    subtasks: { [padText('Share the draft', MAX_TITLE_LENGTH)]: false },
    timeLogs: [{ dayOffset: 0, minutes: 1440, note: padText('Workshop', 200) }],
  });
}
