import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/features/common/hooks/useSettings';
import { TaskList } from '@/features/tasks/components/list/TaskList';
import { searchTasks } from '@/services/search/search.service';
import { EmptyView } from '@/shared/components/EmptyView';
import { IconButton } from '@/shared/components/IconButton';
import { TextField } from '@/shared/components/TextField';
import { usePageLimit } from '@/shared/hooks/usePageLimit';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import type { RootScreenProps } from '@/shared/types/navigation';

import { SearchChips, type ChipFilter } from './components/SearchChips';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { selectedWorkspaceId } = useSettings();
  const [text, setText] = useState('');
  const [chipFilter, setChipFilter] = useState<ChipFilter>({
    workspaceId: selectedWorkspaceId ?? undefined,
  });

  // Deferring the query lets each keystroke appear before its results.
  const filter = {
    ...chipFilter,
    text: useDeferredValue(text),
    workspaceId: chipFilter.workspaceId ?? null,
  };
  const listKey = JSON.stringify(filter);
  const { limit, loadNextPage } = usePageLimit(listKey);
  const groups = useServiceQuery('search', searchTasks, filter, limit);

  const clearSearch = (): void => {
    setText('');
    setChipFilter({});
  };

  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <View style={[layout.row, styles.header]}>
        <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        <View style={layout.fill}>
          <TextField
            label="Search tasks"
            isLabelHidden
            placeholder="Key, title, notes or subtask"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            style={[styles.input, { backgroundColor: colors.card }]}
            value={text}
            onChangeText={setText}
          />
        </View>
      </View>
      <SearchChips filter={chipFilter} onChange={setChipFilter} />
      <TaskList
        listKey={listKey}
        groups={groups}
        emptyView={
          <EmptyView
            motif="lens"
            title="No tasks found"
            message="Try fewer words or remove a filter."
            action={{ label: 'Clear search', icon: 'x', onPress: clearSearch }}
          />
        }
        onEndReached={loadNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  input: { minHeight: sizes.touchTarget, paddingVertical: 0, borderRadius: radii.sheet },
});
