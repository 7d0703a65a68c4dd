import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components/Text';
import { useOverlays, useSheet } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { motion, radii, spacing } from '@/shared/theme/tokens';

const ANIMATION_CONFIG = { duration: motion.transitionMs, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title?: string;
  headerAction?: ReactNode;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedChanges?: boolean;
  /** Limits drag-to-close to the handle, for content with drag gestures of its own. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

/** A content-sized bottom sheet. Open the component that renders it with `openSheet`. */
export function Sheet({
  title,
  headerAction,
  hasUnsavedChanges = false,
  hasDraggableContent = false,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { openDialog } = useOverlays();
  const { isClosing, closeSheet } = useSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  const topInset = insets.top + spacing.sm;

  const requestClose = (): void => {
    if (!hasUnsavedChanges) return closeSheet();
    openDialog({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: closeSheet }],
      cancelLabel: 'Keep editing',
    });
  };

  const handleBackPress = useEffectEvent(() => {
    if (!isClosing) requestClose();
    return !isClosing;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <View style={layout.fill} onAccessibilityEscape={requestClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
      >
        <Pressable role="button" aria-label="Close" style={layout.fill} onPress={requestClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={!hasDraggableContent}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        maxDynamicContentSize={windowHeight - topInset}
        backgroundStyle={[
          styles.background,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
        onClose={closeSheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm },
            ]}
          >
            {title !== undefined && (
              <View style={[layout.row, styles.header]}>
                <Text
                  role="heading"
                  variant="title"
                  isFixedSize
                  numberOfLines={2}
                  style={layout.shrink}
                >
                  {title}
                </Text>
                {headerAction}
              </View>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -1,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
  },
  handle: { width: 40 },
  header: { justifyContent: 'space-between' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
