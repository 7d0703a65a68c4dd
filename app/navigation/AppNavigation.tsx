import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { Lifecycle } from '@/app/Lifecycle';
import { HabitDetailScreen } from '@/features/habits/HabitDetailScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { AutomaticBackupsScreen } from '@/features/settings/AutomaticBackupsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TaskDetailScreen } from '@/features/tasks/TaskDetailScreen';
import { ProjectsAndLabelsScreen } from '@/features/workspaces/ProjectsAndLabelsScreen';
import { WorkspacesScreen } from '@/features/workspaces/WorkspacesScreen';
import { OverlayProvider } from '@/shared/components/overlays/OverlayProvider';
import { useTheme } from '@/shared/hooks/useTheme';
import { createNavigationTheme } from '@/shared/theme/library-themes';
import type { RootStackParamList } from '@/shared/types/navigation';

import { renderScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { ErrorToastHost, ToastHost } from './ToastHost';

const Stack = createNativeStackNavigator<RootStackParamList>();

// The full-screen Back swipe of iOS 26 would compete with swipes on rows and month grids.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  // Undefined until navigation is ready.
  const [routeName, setRouteName] = useState<string>();
  const readRouteName = (): void => setRouteName(navigationRef.getCurrentRoute()?.name);

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      ref={navigationRef}
      onReady={readRouteName}
      onStateChange={readRouteName}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="TaskDetail"
            component={TaskDetailScreen}
            getId={({ params }) => params.taskId}
          />
          <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="AutomaticBackups" component={AutomaticBackupsScreen} />
          <Stack.Screen name="Workspaces" component={WorkspacesScreen} />
          <Stack.Screen name="ProjectsAndLabels" component={ProjectsAndLabelsScreen} />
        </Stack.Navigator>
        <ToastHost routeName={routeName} />
        {routeName !== undefined && <Lifecycle />}
      </OverlayProvider>
      <ErrorToastHost />
    </NavigationContainer>
  );
}
