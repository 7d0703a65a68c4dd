import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a form control and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="metadata" weight="semibold" isMuted>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="metadata" weight="regular" isMuted>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
