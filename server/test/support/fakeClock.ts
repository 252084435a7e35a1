import { addSeconds, type Clock } from '../../src/clock.js';

export const DAY_SEC = 24 * 60 * 60;

export class FakeClock implements Clock {
  private currentTime = new Date();

  getCurrentTime(): Date {
    return this.currentTime;
  }

  advanceTime(durationSec: number): void {
    this.currentTime = addSeconds(this.currentTime, durationSec);
  }
}
