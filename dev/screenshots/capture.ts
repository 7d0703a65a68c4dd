import { test, type PreviewPage } from '@/dev/browser/preview-page';

const ANIMATION_END_DELAY_MS = 600;

/** Writes `screenshots/<light or dark>/<name>.png` once running animations have ended. */
export async function captureScreen({ page }: PreviewPage, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_END_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
