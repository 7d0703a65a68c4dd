import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TimerDurationsSheet } from '@/features/common/components/TimerDurationsSheet';
import {
  useDeliveryStatus,
  useNotificationScheduler,
} from '@/features/common/hooks/useNotificationScheduler';
import { useSettings } from '@/features/common/hooks/useSettings';
import { usePreferenceChange } from '@/features/settings/hooks/usePreferenceChange';
import { useWorkspaceOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import type { DeliveryStatus } from '@/services/notifications/notification-scheduler';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { getOrderedWeekdays } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

const DELIVERY_STATUS_NAMES: Record<DeliveryStatus, string> = {
  granted: 'On',
  inexact: 'May be late',
  denied: 'Off',
  undetermined: 'Not set up',
};
const WEEK_START_OPTIONS = getOrderedWeekdays(1).map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday),
}));

export function PlanningSection(): ReactElement {
  const { swatches, warning } = useTheme().colors;
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const changePreference = usePreferenceChange();
  const scheduler = useNotificationScheduler();
  const deliveryStatus = useDeliveryStatus() ?? 'undetermined';
  const workspaceCount = useWorkspaceOptions().length;
  const { focusMin, shortBreakMin, longBreakMin, weekStart, taskRemindersEnabled } = useSettings();

  const openWeekStartSheet = (): void =>
    openSheet(
      <OptionSheet
        title="Week starts on"
        options={WEEK_START_OPTIONS}
        selectedValue={weekStart}
        onSelect={(weekday) => changePreference({ weekStart: weekday })}
      />,
    );

  return (
    <Section title="Planning">
      <RowGroup>
        <ListRow
          icon="layers"
          label="Workspaces"
          value={String(workspaceCount)}
          onPress={() => navigation.navigate('Workspaces')}
        />
        <ListRow
          icon="folder"
          label="Projects and labels"
          color={swatches.blue}
          onPress={() => navigation.navigate('ProjectsAndLabels')}
        />
        <ListRow
          icon="target"
          label="Focus timer"
          color={swatches.red}
          value={`${focusMin} · ${shortBreakMin} · ${longBreakMin}`}
          onPress={() => openSheet(<TimerDurationsSheet />)}
        />
        <ListRow
          icon="calendar"
          label="Week starts on"
          color={swatches.teal}
          value={formatWeekday(weekStart)}
          onPress={openWeekStartSheet}
        />
        <ListRow
          icon="bell"
          label="Notifications"
          color={warning}
          value={DELIVERY_STATUS_NAMES[deliveryStatus]}
          onPress={() => scheduler.requestMissingPermission()}
        />
        <SwitchRow
          icon="clock"
          label="Task reminders"
          description="At each task’s due time"
          color={swatches.pink}
          isOn={taskRemindersEnabled}
          onChange={(isOn) => changePreference({ taskRemindersEnabled: isOn })}
        />
      </RowGroup>
    </Section>
  );
}
