import { test, type PreviewPage } from '@/dev/browser/preview-page';

/** Writes `screenshots/<light or dark>/<name>.png` once running animations have ended. */
export async function captureScreen(preview: PreviewPage, name: string): Promise<void> {
  await preview.waitForTransition();
  await preview.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
