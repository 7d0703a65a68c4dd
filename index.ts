import { registerRootComponent, reloadAppAsync, uuid } from 'expo';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createElement } from 'react';
import { LogBox } from 'react-native';

import { App } from '@/app/App';
import { backupStore } from '@/platform/backup-store';
import { copyText } from '@/platform/clipboard';
import { clock } from '@/platform/clock';
import { openDatabase } from '@/platform/database';
import { deviceLocale } from '@/platform/device-locale';
import { fileTransfer } from '@/platform/file-transfer';
import { logger } from '@/platform/logger';
import { createNotifier } from '@/platform/notifier';
import { printToPdf } from '@/platform/pdf-printer';
import type { Dependencies } from '@/shared/types/dependencies';

const adapters: Omit<Dependencies, 'database'> = {
  clock,
  createUuid: () => uuid.v4(),
  deviceLocale,
  logger,
  notifier: createNotifier(clock),
  fileTransfer,
  backupStore,
  printToPdf,
  copyText,
  openSystemSettings: openSettings,
  reloadApp: () => reloadAppAsync(),
  setRootViewColor: setBackgroundColorAsync,
};

// The bottom sheet and the toasts pass dependency arrays to Reanimated hooks, which is harmless.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

preventAutoHideAsync().catch((error: unknown) =>
  logger.logError('preventAutoHideAsync failed', error),
);

registerRootComponent(() => createElement(App, { adapters, openDatabase }));
