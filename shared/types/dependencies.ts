import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { BackupStore, FileTransfer, PageLayout } from './files';
import type { Notifier } from './notifications';

/** The part of Drizzle that `createDatabase` supports. */
export type Database = Pick<
  BaseSQLiteDatabase<'sync', unknown>,
  'select' | 'insert' | 'update' | 'delete' | 'run'
>;

export interface Clock {
  getNow: () => Date;
  /** The IANA name of the device's current time zone. */
  getTimeZone: () => string;
}

export interface DeviceLocale {
  /** 0 is Sunday. */
  getWeekStart: () => number;
  uses24HourClock: () => boolean;
  /** An ISO 3166-1 code such as `US`. */
  getRegionCode: () => string | null;
}

export interface Logger {
  logError: (message: string, error: unknown) => void;
}

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  createUuid: () => string;
  deviceLocale: DeviceLocale;
  logger: Logger;
  notifier: Notifier;
  fileTransfer: FileTransfer;
  backupStore: BackupStore;
  printToPdf: (html: string, pageLayout: PageLayout) => Promise<Uint8Array>;
  copyText: (text: string) => Promise<void>;
  /** Opens the app's page in the device's settings. */
  openSystemSettings: () => Promise<void>;
  /** Restarts the JavaScript runtime. */
  reloadApp: () => Promise<void>;
  setRootViewColor: (color: string) => Promise<void>;
}
