import { use, type ReactElement } from 'react';
import { en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { Uses24HourClockContext } from '@/shared/hooks/useClock';
import type { LocalTime } from '@/shared/types/time';
import { createLocalTime, splitLocalTime } from '@/shared/utils/dates';

registerTranslation('en', en);

interface TimeDialogProps {
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
  onClose: () => void;
}

export function TimeDialog({ initialTime, onConfirm, onClose }: TimeDialogProps): ReactElement {
  const { hour, minute } = splitLocalTime(initialTime);
  return (
    <TimePickerModal
      visible
      locale="en"
      label="Choose a time"
      confirmLabel="Set time"
      cancelLabel="Cancel"
      keyboardIcon="edit-3"
      clockIcon="clock"
      animationType="fade"
      use24HourClock={use(Uses24HourClockContext)}
      hours={hour}
      minutes={minute}
      onDismiss={onClose}
      onConfirm={({ hours, minutes }) => {
        onClose();
        // The picker reports midnight as hour 24 in some modes.
        onConfirm(createLocalTime(hours % 24, minutes));
      }}
    />
  );
}
