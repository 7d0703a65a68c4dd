import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { layout } from '@/shared/theme/layout';
import type { ReportFilter } from '@/shared/types/report';
import type { DateRange } from '@/shared/types/time';

import { PdfSheet } from './PdfSheet';
import { StandupSheet } from './StandupSheet';
import { TimesheetSheet } from './TimesheetSheet';

interface ReportActionsProps {
  filter: ReportFilter;
  range: DateRange;
}

export function ReportActions({ filter, range }: ReportActionsProps): ReactElement {
  const { openSheet } = useOverlays();
  return (
    <View style={layout.wrappingRow}>
      <Button
        label="Copy standup"
        icon="copy"
        variant="outlined"
        isCompact
        style={styles.button}
        onPress={() => openSheet(<StandupSheet />)}
      />
      <Button
        label="Timesheet"
        icon="download"
        variant="outlined"
        isCompact
        style={styles.button}
        onPress={() => openSheet(<TimesheetSheet initialRange={range} />)}
      />
      <Button
        label="PDF"
        icon="file-text"
        variant="outlined"
        isCompact
        style={styles.button}
        onPress={() => openSheet(<PdfSheet filter={filter} range={range} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
