import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { LIST_BOTTOM_PADDING, spacing } from '@/shared/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

// Leaves room for an error message between the focused input and the keyboard.
const KEYBOARD_OFFSET = 64;

interface StackScreenProps {
  title?: string;
  titleColor?: string;
  headerAction?: ReactNode;
  /** A bar fixed to the bottom of the screen. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen: a header with Back, and content that scrolls above the keyboard. */
export function StackScreen({
  title,
  titleColor,
  headerAction,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        <View style={layout.fill}>
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              color={titleColor}
              isCentered
              isFixedSize
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <View
          style={[
            layout.row,
            styles.footer,
            {
              backgroundColor: colors.card,
              borderColor: colors.border,
              paddingBottom: Math.max(insets.bottom, spacing.md),
            },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  headerAction: { width: 40 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, borderTopWidth: 1 },
});
