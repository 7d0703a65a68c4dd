import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/shared/theme/layout';

import { Button } from './Button';

interface RemovalButtonsProps {
  isArchived: boolean;
  onToggleArchived: () => void;
  onDelete: () => void;
}

/** Archive or Restore, beside Delete. */
export function RemovalButtons({
  isArchived,
  onToggleArchived,
  onDelete,
}: RemovalButtonsProps): ReactElement {
  return (
    <View style={layout.row}>
      <Button
        label={isArchived ? 'Restore' : 'Archive'}
        icon={isArchived ? 'rotate-ccw' : 'archive'}
        variant="outlined"
        isCompact
        style={layout.fill}
        onPress={onToggleArchived}
      />
      <Button
        label="Delete"
        icon="trash-2"
        variant="outlined"
        isCompact
        isDestructive
        style={layout.fill}
        onPress={onDelete}
      />
    </View>
  );
}
