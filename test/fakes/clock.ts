import type { Clock } from '@/shared/types/dependencies';

export class FakeClock implements Clock {
  timeZone = 'Test/Home';
  private nowMs: number;

  /** `now` is a local date and time, such as `2027-01-08T09:41`. */
  constructor(now: string) {
    this.nowMs = Date.parse(now);
  }

  getNow = (): Date => new Date(this.nowMs);

  getTimeZone = (): string => this.timeZone;

  setNow(now: string): void {
    this.nowMs = Date.parse(now);
  }

  advanceSeconds(seconds: number): void {
    this.nowMs += seconds * 1000;
  }
}
