import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { layout } from '@/shared/theme/layout';
import type { DateUnit } from '@/shared/utils/dates';

interface DateStepperProps {
  title: string;
  unit: DateUnit;
  onStep: (direction: -1 | 1) => void;
}

export function DateStepper({ title, unit, onStep }: DateStepperProps): ReactElement {
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        variant="tile"
        size={36}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" variant="subheading" isCentered style={layout.fill}>
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        variant="tile"
        size={36}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
