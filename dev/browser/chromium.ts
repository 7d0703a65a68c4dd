import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own browser. */
export function findChromiumPath(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
