import type { ReactElement } from 'react';

import {
  useDeliveryStatus,
  useNotificationScheduler,
} from '@/features/common/hooks/useNotificationScheduler';
import { Card } from '@/shared/components/Card';
import { ListRow, type ListRowContent } from '@/shared/components/ListRow';
import { useTheme } from '@/shared/hooks/useTheme';
import { getCardTintStyle } from '@/shared/theme/color';

const BANNERS: Record<'denied' | 'inexact', ListRowContent> = {
  denied: {
    icon: 'bell-off',
    label: 'Notifications are off',
    description: 'Turn them on in your phone’s settings to get alerts.',
  },
  inexact: {
    icon: 'clock',
    label: 'Alerts may arrive late',
    description: 'Allow alarms and reminders to get them on time.',
  },
};

/** Renders nothing unless a permission keeps notifications from arriving on time. */
export function PermissionBanner(): ReactElement | null {
  const { colors } = useTheme();
  const scheduler = useNotificationScheduler();
  const status = useDeliveryStatus();
  if (status !== 'denied' && status !== 'inexact') return null;

  return (
    <Card style={getCardTintStyle(colors.warning)}>
      <ListRow
        {...BANNERS[status]}
        color={colors.warning}
        onPress={() => scheduler.requestMissingPermission()}
      />
    </Card>
  );
}
