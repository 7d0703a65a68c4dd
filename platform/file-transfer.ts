import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFile, FileTransfer } from '@/shared/types/files';

const EXPORT_DIRECTORY = 'Exports';

// expo-print and expo-document-picker write to the other two.
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'Print', 'DocumentPicker'];

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const FILE_TYPES: Record<ExportFile['type'], { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const fileTransfer: FileTransfer = {
  // The receiving app may read the file later, so it stays until the next launch.
  shareFile: async ({ baseName, type, content }) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, `${baseName}.${type}`);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },

  canSaveToDevice: Platform.OS === 'android',

  saveToDevice: async ({ baseName, type, content }) => {
    const directory = await pickDirectory();
    if (!directory) return false;
    // Always a new file, because overwriting a content:// file can leave old trailing bytes.
    await directory.createFile(`${baseName}.${type}`, FILE_TYPES[type].mimeType).write(content);
    return true;
  },

  pickFile: async () => {
    // File providers label JSON inconsistently, so any type is allowed and the content is checked.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },

  deleteCachedFiles: () => {
    for (const name of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (
      error instanceof Error &&
      'code' in error &&
      CANCELLATION_CODES.includes(String(error.code))
    )
      return null;
    throw error;
  }
}
