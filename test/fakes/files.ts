import type { BackupStore, ExportFile, FileTransfer, PickedFile } from '@/shared/types/files';
import { requireValue } from '@/shared/utils/assert';

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export class FakeFileTransfer implements FileTransfer {
  canSaveToDevice = false;
  /** The cached copies of the files sent to the share sheet. */
  sharedFiles: ExportFile[] = [];
  savedFiles: ExportFile[] = [];
  /** The file that the user picks; null cancels the picker. */
  fileToPick: PickedFile | null = null;

  async shareFile(file: ExportFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async saveToDevice(file: ExportFile): Promise<boolean> {
    this.savedFiles.push(file);
    return true;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  deleteCachedFiles(): void {
    this.sharedFiles = [];
  }
}

export function createMemoryBackupStore(): BackupStore {
  const files = new Map<string, string>();
  return {
    listFileNames: () => [...files.keys()],
    readFile: async (fileName) =>
      new TextEncoder().encode(requireValue(files.get(fileName), `file ${fileName}`)),
    writeFile: async (fileName, content) => {
      files.set(fileName, content);
    },
    deleteFile: (fileName) => files.delete(fileName),
  };
}
