import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PageLayout } from '@/shared/types/files';

// Rendering on Android has no timeout and no load-error handler.
const PRINT_TIMEOUT_MS = 60_000;

export async function printToPdf(
  html: string,
  { width, height, margin }: PageLayout,
): Promise<Uint8Array> {
  // iOS takes the margins as an option; Android reads them from CSS.
  const marginOptions =
    Platform.OS === 'ios'
      ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : { html: `${html}<style>@page { margin: ${margin}pt; }</style>` };

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`printing did not finish within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
  });
  try {
    const { uri } = await Promise.race([
      printToFileAsync({ width, height, ...marginOptions }),
      timeout,
    ]);
    return await new File(uri).bytes();
  } finally {
    clearTimeout(timeoutId);
  }
}
