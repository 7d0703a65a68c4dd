import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { layout } from '@/shared/theme/layout';
import { sizes, spacing } from '@/shared/theme/tokens';
import { formatInteger } from '@/shared/utils/format';

interface GroupHeadingProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function GroupHeading({ title, count, action }: GroupHeadingProps): ReactElement {
  return (
    <View style={[layout.row, styles.heading]}>
      <Text role="heading" variant="subheading" numberOfLines={1} style={layout.shrink}>
        {title}
      </Text>
      <Text variant="control" weight="regular" isMuted isTabular style={styles.count}>
        {count ? formatInteger(count) : null}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  heading: { height: sizes.touchTarget, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
