import { useLongOperation } from '@/features/common/hooks/useLongOperation';
import type { Write } from '@/features/common/hooks/useRunMutation';
import type { Backup } from '@/services/backup/backup-schema';
import { replaceAllData } from '@/services/backup/data-management.service';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { useTimeFormatter } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { formatDate, toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { formatCount } from '@/shared/utils/format';

type ReplacementReason = 'import' | 'restore';

interface DataReplacement {
  progressMessage: string | null;
  /** Reads and validates a backup, asks the user, and then replaces all data with it. */
  requestReplacement: (readBackup: Write<Backup | null>, reason: ReplacementReason) => void;
}

export function useDataReplacement(): DataReplacement {
  const { openDialog } = useOverlays();
  const formatTime = useTimeFormatter();
  const { runningName, runOperation } = useLongOperation();

  const replaceData = (backup: Backup, reason: ReplacementReason): void =>
    runOperation(
      'Replacing your data…',
      (dependencies) => replaceAllData(dependencies, backup, reason),
      {
        failureMessage: 'The backup couldn’t be loaded, and nothing was changed.',
        onSuccess: () =>
          showToastMessage({
            icon: 'check-circle',
            message: reason === 'import' ? 'Backup imported' : 'Backup restored',
          }),
      },
    );

  const confirmReplacement = (backup: Backup, reason: ReplacementReason): void => {
    const exportedAt = `${formatDate(toLocalDate(backup.exportedAt), 'D MMMM YYYY')} at ${formatTime(toLocalTime(backup.exportedAt))}`;
    openDialog({
      title: 'Replace all your data?',
      message: `This backup was made on ${exportedAt}. It holds ${describeContents(backup)}.\n\nWhat you have now is kept as an automatic backup.`,
      actions: [
        { label: 'Replace', isDestructive: true, onPress: () => replaceData(backup, reason) },
      ],
    });
  };

  return {
    progressMessage: runningName,
    requestReplacement: (readBackup, reason) =>
      runOperation('Checking the file…', readBackup, {
        failureMessage: 'The file couldn’t be read, and nothing was changed.',
        onSuccess: (backup) => backup && confirmReplacement(backup, reason),
        onInvalid: ({ file }) =>
          openDialog({
            title: 'This file can’t be imported',
            message: `${file} Nothing was changed.`,
            actions: [],
            cancelLabel: 'OK',
          }),
      }),
  };
}

function describeContents({ workspaces, tasks, timeLogs, habits }: Backup): string {
  const counts = [
    formatCount(workspaces.length, 'workspace'),
    formatCount(tasks.length, 'task'),
    formatCount(timeLogs.length, 'time entry', 'time entries'),
  ];
  return `${counts.join(', ')} and ${formatCount(habits.length, 'habit')}`;
}
