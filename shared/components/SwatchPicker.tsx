import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { SWATCH_LABELS } from '@/shared/theme/palettes';
import { radii } from '@/shared/theme/tokens';
import { SWATCH_IDS, type SwatchId } from '@/shared/types/settings';

import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwatchPickerProps {
  selectedId: SwatchId;
  onSelect: (swatchId: SwatchId) => void;
}

export function SwatchPicker({ selectedId, onSelect }: SwatchPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={layout.wrappingRow}>
        {SWATCH_IDS.map((swatchId) => (
          <Touchable
            key={swatchId}
            role="radio"
            aria-label={SWATCH_LABELS[swatchId]}
            aria-checked={swatchId === selectedId}
            hitSlop={4}
            style={[layout.center, styles.swatch, { backgroundColor: colors.swatches[swatchId] }]}
            onPress={() => onSelect(swatchId)}
          >
            {swatchId === selectedId && <Icon name="check" color={colors.onAccent} />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 36, height: 36, borderRadius: radii.full },
});
