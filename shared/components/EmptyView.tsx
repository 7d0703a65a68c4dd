import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './illustrations/Illustration';
import type { MotifName } from './illustrations/motifs';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

export interface EmptyViewContent {
  motif: MotifName;
  title: string;
  message: string;
}

interface EmptyViewProps extends EmptyViewContent {
  /** For an empty part of a screen that has other content. */
  isCompact?: boolean;
  action?: { label: string; icon: IconName; onPress: () => void };
}

export function EmptyView({
  motif,
  title,
  message,
  isCompact = false,
  action,
}: EmptyViewProps): ReactElement {
  const isSmall = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isCompact;
  return (
    <View style={[styles.container, isSmall && styles.smallContainer]}>
      <Illustration motif={motif} scale={isSmall ? 0.55 : 1} />
      <View style={styles.text}>
        <Text role="heading" variant={isSmall ? 'subheading' : 'heading'} isCentered>
          {title}
        </Text>
        <Text isMuted isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} isCompact={isSmall} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: 52,
    paddingBottom: spacing.lg,
  },
  smallContainer: { gap: spacing.md, paddingTop: spacing.sm },
  text: { gap: spacing.xs, maxWidth: 290 },
});
