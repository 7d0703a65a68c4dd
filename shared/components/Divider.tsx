import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';

interface DividerProps {
  leftInset?: number;
}

export function Divider({ leftInset = 0 }: DividerProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: leftInset, backgroundColor: colors.border }} />;
}
