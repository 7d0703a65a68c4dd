import type { ExportFile, FileTransfer, PickedFile } from '@/shared/types/files';

/** Downloads exports and reads imports through a file input. */
export const browserFileTransfer: FileTransfer = {
  shareFile: async (file) => downloadFile(file),
  canSaveToDevice: true,
  saveToDevice: async (file) => {
    downloadFile(file);
    return true;
  },
  pickFile,
  deleteCachedFiles: () => undefined,
};

function downloadFile({ baseName, type, content }: ExportFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart]));
  // The preview has no PDF printer, so it downloads the HTML that a phone would print.
  link.download = `${baseName}.${type === 'pdf' ? 'html' : type}`;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              byteCount: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    });
    input.click();
  });
}
