import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { PropertyRow } from '@/shared/components/PropertyRow';
import { useTimeFormatter } from '@/shared/hooks/useClock';
import { layout } from '@/shared/theme/layout';
import type { LocalTime } from '@/shared/types/time';

import { TimeDialog } from './TimeDialog';

const DEFAULT_TIME = '09:00';

interface TimeRowProps {
  icon: IconName;
  label: string;
  time: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
}

/** A row that sets or clears an optional time. */
export function TimeRow({ icon, label, time, onChange }: TimeRowProps): ReactElement {
  const formatTime = useTimeFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <PropertyRow
          icon={icon}
          label={label}
          value={time ? formatTime(time) : 'None'}
          isUnset={time === null}
          onPress={() => {
            Keyboard.dismiss();
            setIsDialogOpen(true);
          }}
        />
      </View>
      {time !== null && (
        <IconButton
          icon="x"
          label={`Remove ${label.toLowerCase()}`}
          variant="plain"
          onPress={() => onChange(null)}
        />
      )}
      {isDialogOpen && (
        <TimeDialog
          initialTime={time ?? DEFAULT_TIME}
          onConfirm={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
