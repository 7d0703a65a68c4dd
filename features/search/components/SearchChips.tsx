import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePriorityOptions } from '@/features/common/components/PrioritySheet';
import {
  useLabels,
  useProjectOptions,
  useWorkspaceOptions,
} from '@/features/workspaces/hooks/useWorkspaceQueries';
import { Chip } from '@/shared/components/Chip';
import type { IconName } from '@/shared/components/Icon';
import { OptionSheet, type SheetOption } from '@/shared/components/overlays/OptionSheet';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { Priority } from '@/shared/types/task';

export interface ChipFilter {
  workspaceId?: string;
  projectId?: string;
  labelId?: string;
  priority?: Priority;
}

interface SearchChipsProps {
  filter: ChipFilter;
  onChange: (filter: ChipFilter) => void;
}

export function SearchChips({ filter, onChange }: SearchChipsProps): ReactElement {
  const { colors } = useTheme();
  const workspaceOptions = useWorkspaceOptions();
  const projectOptions = useProjectOptions(filter.workspaceId ?? null);
  const labelOptions = useLabels().map(({ id, name, color }): SheetOption<string> => ({
    value: id,
    label: name,
    icon: 'tag',
    color: colors.swatches[color],
  }));
  const priorityOptions = usePriorityOptions();

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.row, styles.chips]}
      >
        {workspaceOptions.length > 1 && (
          <ChoiceChip
            name="Workspace"
            icon="briefcase"
            options={workspaceOptions}
            value={filter.workspaceId}
            onChange={(workspaceId) => onChange({ ...filter, workspaceId, projectId: undefined })}
          />
        )}
        <ChoiceChip
          name="Project"
          icon="folder"
          options={projectOptions}
          value={filter.projectId}
          onChange={(projectId) => onChange({ ...filter, projectId })}
        />
        {labelOptions.length > 0 && (
          <ChoiceChip
            name="Label"
            icon="tag"
            options={labelOptions}
            value={filter.labelId}
            onChange={(labelId) => onChange({ ...filter, labelId })}
          />
        )}
        <ChoiceChip
          name="Priority"
          icon="flag"
          options={priorityOptions}
          value={filter.priority}
          onChange={(priority) => onChange({ ...filter, priority })}
        />
      </ScrollView>
    </View>
  );
}

interface ChoiceChipProps<Value> {
  name: string;
  icon: IconName;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function ChoiceChip<Value extends string>({
  name,
  icon,
  options,
  value,
  onChange,
}: ChoiceChipProps<Value>): ReactElement {
  const { openSheet } = useOverlays();
  const selectedOption = options.find((option) => option.value === value);

  if (selectedOption) {
    return (
      <Chip
        variant="applied"
        icon={icon}
        label={selectedOption.label}
        color={selectedOption.color}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <Chip
      variant="available"
      icon={icon}
      label={name}
      onPress={() =>
        openSheet(
          <OptionSheet title={name} options={options} selectedValue={value} onSelect={onChange} />,
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
