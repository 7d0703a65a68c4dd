// Drives the preview with Playwright, for the e2e tests, the screenshots and the screen benchmark.
import {
  test as baseTest,
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';

import { requireValue } from '@/shared/utils/assert';

const DEFAULT_NOW = '2027-01-08T09:41';
const LAUNCH_TIMEOUT_MS = 90_000;
const TOUCH_MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;
const TRANSITION_MS = 450;

export const LONG_PRESS_MS = 1100;

type Role = Parameters<Page['getByRole']>[0];

export interface Point {
  x: number;
  y: number;
}

export class PreviewPage {
  readonly page: Page;
  readonly session: CDPSession;
  private touchPoint: Point = { x: 0, y: 0 };

  constructor(page: Page, session: CDPSession) {
    this.page = page;
    this.session = session;
  }

  async openScenario(scenario: string, parameters: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ scenario, now: DEFAULT_NOW, ...parameters })}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async openTab(
    tabName: string,
    scenario = 'sample',
    parameters: Record<string, string> = {},
  ): Promise<void> {
    await this.openScenario(scenario, parameters);
    await this.tapControl(tabName, 'tab');
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).first().tap();
    await this.waitForTransition();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.getControl(name, 'textbox').fill(text);
  }

  /** Taps the backdrop above the top sheet. */
  async closeSheet(): Promise<void> {
    await this.getControl('Close').tap({ position: { x: 10, y: 10 } });
    await this.waitForTransition();
  }

  /** Taps Share in an export sheet and returns the path of the downloaded file. */
  async shareFile(): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapControl('Share'),
    ]);
    return download.path();
  }

  async importFile(text: string): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl('Import JSON'),
    ]);
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  async advanceClock(minutes: number): Promise<void> {
    await this.page.evaluate(`advanceClock(${minutes})`);
  }

  /** Without this wait, Playwright scrolls the page to reach a sheet that is still opening. */
  async waitForTransition(): Promise<void> {
    await this.page.waitForTimeout(TRANSITION_MS);
  }

  async getCenter(locator: Locator): Promise<Point> {
    const box = requireValue(await locator.boundingBox(), 'bounding box of the locator');
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async startTouch(locator: Locator, holdMs = 0): Promise<void> {
    await locator.tap({ trial: true });
    this.touchPoint = await this.getCenter(locator);
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [this.touchPoint],
    });
    await this.page.waitForTimeout(holdMs);
  }

  async moveTouchTo(target: Point): Promise<void> {
    const start = this.touchPoint;
    for (let step = 1; step <= TOUCH_MOVE_STEP_COUNT; step += 1) {
      const progress = step / TOUCH_MOVE_STEP_COUNT;
      this.touchPoint = {
        x: start.x + (target.x - start.x) * progress,
        y: start.y + (target.y - start.y) * progress,
      };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [this.touchPoint],
      });
      await this.page.waitForTimeout(FRAME_MS);
    }
  }

  async moveTouchBy(deltaX: number, deltaY: number): Promise<void> {
    await this.moveTouchTo({ x: this.touchPoint.x + deltaX, y: this.touchPoint.y + deltaY });
  }

  async endTouch(type: 'touchEnd' | 'touchCancel' = 'touchEnd'): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
    await this.waitForTransition();
  }

  async scrollBy(deltaY: number): Promise<void> {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, deltaY);
  }

  async setSafeAreaInsets(top: number, bottom: number): Promise<void> {
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
  }
}

/** Provides `preview`, and fails a test during which the page throws. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  preview: async ({ page }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const preview = new PreviewPage(page, await page.context().newCDPSession(page));
    await preview.setSafeAreaInsets(47, 34);
    await provideFixture(preview);
    expect(pageErrors).toEqual([]);
  },
});
