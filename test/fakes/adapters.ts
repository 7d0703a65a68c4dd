import type { Clock, Dependencies } from '@/shared/types/dependencies';

import { createMemoryBackupStore, FakeFileTransfer } from './files';
import { FakeNotifier } from './notifier';

export interface FakeAdapters<ClockType extends Clock> extends Omit<Dependencies, 'database'> {
  clock: ClockType;
  notifier: FakeNotifier;
  fileTransfer: FakeFileTransfer;
  copiedTexts: string[];
  /** The messages passed to `logger.logError`. */
  loggedErrors: string[];
}

export function createFakeAdapters<ClockType extends Clock>(
  clock: ClockType,
): FakeAdapters<ClockType> {
  const loggedErrors: string[] = [];
  const copiedTexts: string[] = [];
  let uuidCount = 0;
  return {
    clock,
    createUuid: () => `id-${String((uuidCount += 1)).padStart(6, '0')}`,
    deviceLocale: { getWeekStart: () => 1, uses24HourClock: () => true, getRegionCode: () => 'GB' },
    logger: { logError: (message) => loggedErrors.push(message) },
    loggedErrors,
    notifier: new FakeNotifier(clock),
    fileTransfer: new FakeFileTransfer(),
    backupStore: createMemoryBackupStore(),
    // The "PDF" is the HTML itself, so that its content can be read.
    printToPdf: async (html) => new TextEncoder().encode(html),
    copyText: async (text) => {
      copiedTexts.push(text);
    },
    copiedTexts,
    openSystemSettings: () => Promise.resolve(),
    reloadApp: () => Promise.resolve(),
    setRootViewColor: () => Promise.resolve(),
  };
}
