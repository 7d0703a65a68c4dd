import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { backupStore } from '@/platform/backup-store';
import { fileTransfer } from '@/platform/file-transfer';
import { printToPdf } from '@/platform/pdf-printer';

// expo-file-system runs on the in-memory native module that the package ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { baseName: 'timesheet', type: 'csv', content: 'date,minutes' };

test('shareFile overwrites an earlier export and shares it with its type', async () => {
  await fileTransfer.shareFile({ ...CSV_FILE, content: 'an earlier and longer export' });

  await fileTransfer.shareFile(CSV_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), options.mimeType]).toEqual(['date,minutes', 'text/csv']);
});

test('deleteCachedFiles removes shared files', async () => {
  await fileTransfer.shareFile(CSV_FILE);

  fileTransfer.deleteCachedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('saveToDevice resolves to false when the picker is cancelled', async () => {
  Directory.pickDirectoryAsync = jest
    .fn()
    .mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }));

  expect(await fileTransfer.saveToDevice(CSV_FILE)).toBe(false);
});

test('saveToDevice rejects with any other picker error', async () => {
  Directory.pickDirectoryAsync = jest.fn().mockRejectedValue(new Error('no activity found'));

  await expect(fileTransfer.saveToDevice(CSV_FILE)).rejects.toThrow('no activity found');
});

test('pickFile resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});

test('backupStore lists a written file under its final name only', async () => {
  await backupStore.writeFile('1-0-import.json', '{}');

  expect(backupStore.listFileNames()).toEqual(['1-0-import.json']);
});

test('printToPdf rejects if rendering never finishes', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => undefined));

  const assertion = expect(
    printToPdf('<p>', { width: 595, height: 842, margin: 42 }),
  ).rejects.toThrow('did not finish');
  await jest.advanceTimersByTimeAsync(60_000);

  await assertion;
});
