import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { radii, spacing } from '@/shared/theme/tokens';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps
  extends
    Omit<InputProps, 'aria-label' | 'onFocus' | 'onBlur'>,
    Pick<FieldProps, 'hint' | 'error'> {
  label: string;
  /** Leaves the label to screen readers, where the placeholder or a title names the field. */
  isLabelHidden?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Input
        aria-label={label}
        style={[
          styles.input,
          {
            backgroundColor: colors.background,
            borderColor: error ? colors.danger : validBorderColor,
          },
          style,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
