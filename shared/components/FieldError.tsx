import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';

import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const { colors } = useTheme();

  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <Text role="alert" variant="metadata" color={colors.danger}>
      {message}
    </Text>
  );
}
