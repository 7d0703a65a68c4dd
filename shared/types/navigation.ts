import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Tasks: undefined;
  Board: undefined;
  Calendar: undefined;
  Focus: undefined;
  Habits: undefined;
  Reports: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: { taskId: string };
  HabitDetail: { habitId: string };
  Search: undefined;
  Settings: undefined;
  AutomaticBackups: undefined;
  Workspaces: undefined;
  ProjectsAndLabels: { workspaceId?: string; section?: 'projects' | 'labels' } | undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

// Types every useNavigation() call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
