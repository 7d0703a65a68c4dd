import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Drawn after the title, on the same line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <Text role="heading" variant="overline" isMuted>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
