export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

export function addSeconds(time: Date, durationSec: number): Date {
  return new Date(time.getTime() + durationSec * 1000);
}
