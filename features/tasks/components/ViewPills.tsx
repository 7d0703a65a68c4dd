import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VIEW_NAMES } from '@/features/tasks/view-text';
import { Pill } from '@/shared/components/Pill';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { SMART_VIEWS, type SmartView } from '@/shared/types/task';

export const VIEW_PILLS_HEIGHT = 52;

const STATUS_BAR_FADE_DISTANCE = 24;

interface ViewPillsProps {
  selectedView: SmartView;
  todayCount: number;
  headerHeight: number;
  scrollOffset: SharedValue<number>;
  onSelect: (view: SmartView) => void;
}

/** Drawn over the list. It follows the header up and then stays below the status bar. */
export function ViewPills({
  selectedView,
  todayCount,
  headerHeight,
  scrollOffset,
  onSelect,
}: ViewPillsProps): ReactElement {
  const { background: backgroundColor } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const statusBarStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / STATUS_BAR_FADE_DISTANCE, 0, 1),
  }));
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(scrollOffset.get(), headerHeight) }],
  }));

  const selectView = (view: SmartView, pillIndex: number): void => {
    if (pillIndex > SMART_VIEWS.length / 2) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
    onSelect(view);
  };

  return (
    <>
      <Animated.View
        style={[styles.overlay, { top: 0, height: insets.top, backgroundColor }, statusBarStyle]}
      />
      <Animated.View
        style={[styles.overlay, { top: insets.top + headerHeight, backgroundColor }, barStyle]}
      >
        <ScrollView
          ref={scrollViewRef}
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[layout.row, styles.pills]}
        >
          {SMART_VIEWS.map((view, pillIndex) => (
            <Pill
              key={view}
              role="tab"
              label={VIEW_NAMES[view]}
              count={view === 'today' ? todayCount : 0}
              isSelected={view === selectedView}
              onPress={() => selectView(view, pillIndex)}
            />
          ))}
        </ScrollView>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0 },
  pills: { height: VIEW_PILLS_HEIGHT, paddingHorizontal: spacing.gutter },
});
