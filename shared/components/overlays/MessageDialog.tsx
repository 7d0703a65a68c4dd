import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import type { DialogOptions } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { radii, spacing } from '@/shared/theme/tokens';

const MAX_HEIGHT_FRACTION = 0.8;

interface MessageDialogProps extends DialogOptions {
  onClose: () => void;
}

export function MessageDialog({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
}: MessageDialogProps): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Dialog visible style={[styles.dialog, { borderColor: colors.border }]} onDismiss={onClose}>
      <ScrollView
        style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text isMuted>{message}</Text>
        <View style={styles.actions}>
          {actions.map(({ label, isDestructive, onPress }, actionIndex) => (
            <Button
              key={label}
              label={label}
              variant={actionIndex === 0 ? 'filled' : 'outlined'}
              isDestructive={isDestructive}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          <Button
            label={cancelLabel}
            variant={actions.length === 0 ? 'filled' : 'outlined'}
            onPress={onClose}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, borderWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
