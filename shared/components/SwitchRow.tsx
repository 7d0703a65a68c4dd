import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useTheme } from '@/shared/hooks/useTheme';
import { motion, radii } from '@/shared/theme/tokens';

import { ListRow, type ListRowContent } from './ListRow';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));

  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      accessory={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onAccent : colors.outline },
              thumbStyle,
            ]}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.full },
  thumb: { width: 22, height: 22, borderRadius: radii.full },
});
