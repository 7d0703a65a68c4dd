import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskKey, type KeyedTask } from '@/features/common/components/TaskKey';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { layout } from '@/shared/theme/layout';

export interface MetadataItem {
  icon: IconName;
  text: string;
  color?: string;
}

interface MetadataLineProps {
  /** The task whose key starts the line. */
  keyedTask?: KeyedTask;
  items: MetadataItem[];
}

export function MetadataLine({ keyedTask, items }: MetadataLineProps): ReactElement {
  return (
    <View style={styles.line}>
      {keyedTask && <TaskKey task={keyedTask} />}
      {items.map(({ icon, text, color }, itemIndex) => (
        // Index keys let a recycled row reuse its views.
        <View key={itemIndex} style={styles.item}>
          <Icon name={icon} size={12} color={color} />
          <Text variant="metadata" color={color} isMuted numberOfLines={1} style={layout.shrink}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
});
