import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SheetContext } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity } from '@/shared/theme/color';
import { maxFontScales, textVariants, type TextVariant } from '@/shared/theme/tokens';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  ref?: Ref<InputHandle>;
}

/** An unframed text input in the app's font. */
export function Input({ variant = 'input', style, ...inputProps }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const InputComponent = use(SheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  // On iOS, lineHeight pushes the text of a single-line input off centre.
  const { lineHeight, ...font } = textVariants[variant];

  return (
    <InputComponent
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={applyOpacity(colors.accent, 0.5)}
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
