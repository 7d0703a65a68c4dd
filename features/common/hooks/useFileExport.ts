import { showToastMessage } from '@/shared/components/overlays/toast';
import type { ExportFile } from '@/shared/types/files';

import { useLongOperation } from './useLongOperation';
import type { MutationOptions, Write } from './useRunMutation';

type ExportDestination = 'share' | 'device';

interface FileExport {
  activeDestination: ExportDestination | null;
  exportFile: (
    destination: ExportDestination,
    createFile: Write<ExportFile>,
    options?: MutationOptions<void>,
  ) => void;
}

export function useFileExport(): FileExport {
  const { runningName, runOperation } = useLongOperation<ExportDestination>();

  return {
    activeDestination: runningName,
    exportFile: (destination, createFile, options) =>
      runOperation(
        destination,
        async (dependencies) => {
          const file = await createFile(dependencies);
          // The share sheet does not report whether the file was kept, so nothing is claimed.
          if (destination === 'share') return dependencies.fileTransfer.shareFile(file);
          if (await dependencies.fileTransfer.saveToDevice(file)) {
            showToastMessage({
              icon: 'check-circle',
              message: `Saved ${file.baseName}.${file.type}`,
            });
          }
        },
        { failureMessage: 'The file couldn’t be exported.', ...options },
      ),
  };
}
