import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useTheme } from '@/shared/hooks/useTheme';
import { spacing } from '@/shared/theme/tokens';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

export const ERROR_TOASTER_ID = 'errors';

interface ToastOptions {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

export function showToastMessage({ action, ...options }: ToastOptions): void {
  // The button stays pressable during the exit animation, and an Undo must run only once.
  let hasRunAction = false;
  const runAction = (): void => {
    if (hasRunAction) return;
    hasRunAction = true;
    toast.dismiss(toastId);
    action?.onPress();
  };

  const toastId = toast.custom(
    <ToastCard {...options} action={action && { ...action, onPress: runAction }} />,
    {
      duration: action || options.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
      toasterId: options.isError ? ERROR_TOASTER_ID : undefined,
    },
  );
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showErrorToast(message: string): void {
  showToastMessage({ icon: 'alert-circle', message, isError: true });
}

function ToastCard({ icon, message, action, isError }: ToastOptions): ReactElement {
  const { colors, scheme } = useTheme();
  const backgroundColor = scheme === 'dark' ? colors.raised : colors.card;
  return (
    <Card style={[styles.card, { backgroundColor, boxShadow: `0 8px 20px ${colors.shadow}` }]}>
      <Icon name={icon} color={isError ? colors.danger : colors.textMuted} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
