import type { ReactElement } from 'react';

import { useTheme } from '@/shared/hooks/useTheme';

import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

interface OptionRowProps extends ListRowContent {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  role = 'radio',
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      accessory={isSelected && <Icon name="check" size={20} color={colors.accent} />}
      {...rowProps}
    />
  );
}
