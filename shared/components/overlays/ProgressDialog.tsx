import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/hooks/useTheme';
import { radii, spacing } from '@/shared/theme/tokens';

interface ProgressDialogProps {
  /** `null` hides the dialog. */
  message: string | null;
}

/** Blocks input during work that must not be interrupted. Its indicator is animated natively. */
export function ProgressDialog({ message }: ProgressDialogProps): ReactElement | null {
  const { colors } = useTheme();
  if (message === null) return null;

  return (
    <Portal>
      <Dialog visible dismissable={false} style={[styles.dialog, { borderColor: colors.border }]}>
        <View accessible role="progressbar" aria-label={message} style={styles.content}>
          <ActivityIndicator size="large" color={colors.accent} />
          <Text variant="label" isCentered>
            {message}
          </Text>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, borderWidth: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
});
