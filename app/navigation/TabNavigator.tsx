import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BoardScreen } from '@/features/board/BoardScreen';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { FocusScreen } from '@/features/focus/FocusScreen';
import { TimerBar } from '@/features/focus/TimerBar';
import { HabitsScreen } from '@/features/habits/HabitsScreen';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { TasksScreen } from '@/features/tasks/TasksScreen';
import type { TabParamList } from '@/shared/types/navigation';

import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderBottomBars}
    >
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Focus" component={FocusScreen} />
      <Tab.Screen name="Habits" component={HabitsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
    </Tab.Navigator>
  );
}

function renderBottomBars(props: BottomTabBarProps): ReactElement {
  const { state, navigation } = props;
  return (
    <>
      {state.routeNames[state.index] !== 'Focus' && (
        <TimerBar onPress={() => navigation.navigate('Focus')} />
      )}
      <TabBar {...props} />
    </>
  );
}
