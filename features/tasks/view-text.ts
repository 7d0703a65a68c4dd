import type { DayOverview } from '@/services/tasks/smart-view.service';
import type { EmptyViewContent } from '@/shared/components/EmptyView';
import type { SmartView } from '@/shared/types/task';
import { formatCount, formatInteger, formatMinutes } from '@/shared/utils/format';

export const VIEW_NAMES: Record<SmartView, string> = {
  today: 'Today',
  next7Days: 'Next 7 Days',
  inbox: 'Inbox',
  all: 'All',
  completed: 'Completed',
};

const EMPTY_VIEWS: Record<SmartView, EmptyViewContent> = {
  today: {
    motif: 'valley',
    title: 'A clear day',
    message: 'Type it the way you’d say it, like\n“Call the bank tomorrow 7pm !high”.',
  },
  next7Days: {
    motif: 'week',
    title: 'An open week',
    message: 'Tasks due in the next seven days line up here, day by day.',
  },
  inbox: {
    motif: 'tray',
    title: 'Your Inbox is empty',
    message: 'Tasks without a project wait here until you file them.',
  },
  all: {
    motif: 'signpost',
    title: 'No open tasks',
    message: 'Everything you still have to do shows here, with or without a date.',
  },
  completed: {
    motif: 'summit',
    title: 'Nothing completed yet',
    message: 'Tick a task or swipe it to the right, and it is kept here.',
  },
};

const FINISHED_DAY: EmptyViewContent = {
  motif: 'summit',
  title: 'All done for today',
  message: 'Enjoy the rest of the day, or get ahead on tomorrow.',
};

export function getEmptyViewContent(view: SmartView, overview: DayOverview): EmptyViewContent {
  return view === 'today' && overview.completedCount > 0 ? FINISHED_DAY : EMPTY_VIEWS[view];
}

export function formatViewSubtitle(
  view: SmartView,
  taskCount: number,
  overview: DayOverview,
): string {
  if (view !== 'today')
    return formatCount(taskCount, view === 'completed' ? 'completed task' : 'open task');

  const { openCount, completedCount, loggedMinutes } = overview;
  const plannedCount = openCount + completedCount;
  const progress =
    plannedCount === 0
      ? 'Nothing planned yet'
      : `${formatInteger(completedCount)} of ${formatInteger(plannedCount)} done`;
  return loggedMinutes === 0 ? progress : `${progress} · ${formatMinutes(loggedMinutes)} logged`;
}
