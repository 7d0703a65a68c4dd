import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { Lifecycle } from '@/app/Lifecycle';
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

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const [stackRouteName, setStackRouteName] = useState('Tabs');

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      onStateChange={(state) => setStackRouteName(state?.routes[state.index]?.name ?? 'Tabs')}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Workspaces" component={WorkspacesScreen} />
          <Stack.Screen name="ProjectsAndLabels" component={ProjectsAndLabelsScreen} />
        </Stack.Navigator>
        <Lifecycle />
        <ToastHost stackRouteName={stackRouteName} />
      </OverlayProvider>
      <ErrorToastHost />
    </NavigationContainer>
  );
}
