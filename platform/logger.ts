import type { Logger } from '@/shared/types/dependencies';

/** Writes to the device's system log. */
export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
