import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { useSettings } from '@/features/common/hooks/useSettings';
import { QuickAddSheet } from '@/features/quick-add/QuickAddSheet';
import { getDayOverview, getSmartViewPage } from '@/services/tasks/smart-view.service';
import { EmptyView } from '@/shared/components/EmptyView';
import { FloatingButton } from '@/shared/components/FloatingButton';
import { useToday } from '@/shared/hooks/useClock';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { usePageLimit } from '@/shared/hooks/usePageLimit';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { layout } from '@/shared/theme/layout';
import type { SmartView, TaskSummary } from '@/shared/types/task';

import { TaskList } from './components/list/TaskList';
import { RescheduleButton } from './components/RescheduleButton';
import { TASKS_HEADER_HEIGHT, TasksHeader } from './components/TasksHeader';
import { UpNextCard } from './components/UpNextCard';
import { VIEW_PILLS_HEIGHT, ViewPills } from './components/ViewPills';
import { formatViewSubtitle, getEmptyViewContent, VIEW_NAMES } from './view-text';

export function TasksScreen(): ReactElement {
  const dependencies = useDependencies();
  const { openSheet } = useOverlays();
  const today = useToday();
  const { selectedWorkspaceId: workspaceId } = useSettings();
  const [view, setView] = useState<SmartView>('today');
  const [headerHeight, setHeaderHeight] = useState(TASKS_HEADER_HEIGHT);

  const filter = { view, workspaceId, today };
  const listKey = `${view}:${workspaceId}`;
  const { limit, loadNextPage } = usePageLimit(listKey);
  const page = useServiceQuery('smartViewPage', getSmartViewPage, filter, limit);
  const overview = useServiceQuery('dayOverview', getDayOverview, workspaceId, today);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.y);
  });

  const isTaskListed = ({ id }: TaskSummary): boolean =>
    getSmartViewPage(dependencies, filter, limit).groups.some((group) =>
      group.tasks.some((task) => task.id === id),
    );

  const openQuickAddSheet = (): void =>
    openSheet(<QuickAddSheet isDueTodayByDefault={view === 'today'} isTaskListed={isTaskListed} />);

  return (
    <View style={layout.fill}>
      <TaskList
        listKey={listKey}
        groups={page.groups}
        isDateImplied={view === 'today' || view === 'next7Days'}
        header={
          <View>
            <TasksHeader
              title={VIEW_NAMES[view]}
              subtitle={formatViewSubtitle(view, page.totalCount, overview)}
              onHeightChange={setHeaderHeight}
            />
            <View style={{ height: VIEW_PILLS_HEIGHT }} />
            {view === 'today' && <UpNextCard workspaceId={workspaceId} />}
          </View>
        }
        emptyView={
          <EmptyView
            {...getEmptyViewContent(view, overview)}
            action={{
              label: overview.hasCreatedTask ? 'Add a task' : 'Add your first task',
              icon: 'plus',
              onPress: openQuickAddSheet,
            }}
          />
        }
        renderGroupAction={({ id }) =>
          id === 'carriedOver' && <RescheduleButton workspaceId={workspaceId} />
        }
        onEndReached={loadNextPage}
        onScroll={handleScroll}
      />
      <ViewPills
        selectedView={view}
        todayCount={overview.openCount}
        headerHeight={headerHeight}
        scrollOffset={scrollOffset}
        onSelect={setView}
      />
      <FloatingButton label="Add task" onPress={openQuickAddSheet} />
    </View>
  );
}
