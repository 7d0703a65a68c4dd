import type { ReactElement } from 'react';

import { Badge } from '@/shared/components/Badge';
import { useTheme } from '@/shared/hooks/useTheme';

interface CarryOverBadgeProps {
  dayCount: number;
}

export function CarryOverBadge({ dayCount }: CarryOverBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  return dayCount === 0 ? null : (
    <Badge icon="corner-down-right" label={`${dayCount}d`} color={colors.warning} />
  );
}
