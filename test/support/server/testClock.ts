import { addMilliseconds } from '@/domain/common/time';

/** Monday 12:00 in Malaysia. */
export const DEFAULT_TEST_TIME = new Date('2027-03-01T12:00:00+08:00');

/** A clock that moves only when the test moves it. */
export function createTestClock(startTime = DEFAULT_TEST_TIME) {
  let currentTime = startTime;
  return {
    now: () => new Date(currentTime),
    set(time: Date | string): void {
      currentTime = new Date(time);
    },
    advance(durationMs: number): void {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;
