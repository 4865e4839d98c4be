/** A clock that moves only when told to. An instant is an ISO string or epoch milliseconds. */
export function createFakeClock(initialInstant = '2027-03-10T09:00:00.000Z') {
  let timeMs = new Date(initialInstant).getTime();

  return {
    getTime: () => timeMs,

    setTime(instant) {
      timeMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
