/** Thursday, 07:00 in Madrid. Tests start here, so none depends on the day that it runs. */
export const TEST_START_TIME = Date.parse('2027-06-10T05:00:00Z');

/** A running clock that a test can move. */
export function createTestClock(startTime = TEST_START_TIME) {
  let offsetMs = startTime - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    reset: () => void (offsetMs = startTime - Date.now()),
    advance: (durationMs: number) => void (offsetMs += durationMs),
    setTime: (isoTime: string) => void (offsetMs = Date.parse(isoTime) - Date.now()),
  };
}
