import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { fontFamilies, maxFontScales, textVariants, type TextVariant } from '@/shared/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: keyof typeof fontFamilies;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
  /** Limits system text scaling, for text in a control that cannot grow. */
  isFixedSize?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color,
  isMuted,
  isCentered,
  isTabular,
  isFixedSize,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isFixedSize ? maxFontScales.fixedControl : maxFontScales.body}
      style={[
        textVariants[variant],
        { color: color ?? (isMuted ? colors.textMuted : colors.text) },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
