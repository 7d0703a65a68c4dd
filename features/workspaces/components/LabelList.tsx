import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLabels } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { EmptyView } from '@/shared/components/EmptyView';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';

import { LabelSheet } from './LabelSheet';

export function LabelList(): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const labels = useLabels();
  const newLabelAction = {
    icon: 'plus',
    label: 'New label',
    onPress: () => openSheet(<LabelSheet />),
  } as const;

  if (labels.length === 0) {
    return (
      <EmptyView
        motif="tag"
        title="No labels yet"
        message="Labels such as “phone” or “billing” group tasks across all your clients."
        action={newLabelAction}
      />
    );
  }

  return (
    <>
      <View style={layout.row}>
        <Text isMuted style={layout.fill}>
          Shared by all workspaces
        </Text>
        <TextButton {...newLabelAction} />
      </View>
      <RowGroup>
        {labels.map((label) => (
          <ListRow
            key={label.id}
            icon="tag"
            label={label.name}
            color={colors.swatches[label.color]}
            onPress={() => openSheet(<LabelSheet label={label} />)}
          />
        ))}
      </RowGroup>
    </>
  );
}
