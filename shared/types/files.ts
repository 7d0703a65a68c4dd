export interface ExportFile {
  /** Without the extension, which is `type`. */
  baseName: string;
  type: 'csv' | 'json' | 'pdf';
  content: string | Uint8Array;
}

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Moves files between the app and the rest of the device. */
export interface FileTransfer {
  /** Resolves in the same way whether the user shares the file or cancels. */
  shareFile: (file: ExportFile) => Promise<void>;
  /** True where the share sheet may have no way to save a file. */
  canSaveToDevice: boolean;
  /** Resolves to false if the user cancels. */
  saveToDevice: (file: ExportFile) => Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the temporary copies of exported, printed and picked files. */
  deleteCachedFiles: () => void;
}

/** The app's private directory of automatic backups. */
export interface BackupStore {
  listFileNames: () => string[];
  readFile: (fileName: string) => Promise<Uint8Array>;
  writeFile: (fileName: string, content: string) => Promise<void>;
  deleteFile: (fileName: string) => void;
}

/** All values are in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}
