import { computeRetryDelayMs } from './backoff';

test('doubles the delay with each attempt', () => {
  expect([0, 1, 2].map((attemptIndex) => computeRetryDelayMs(attemptIndex, 1))).toEqual([1000, 2000, 4000]);
});

test('limits the delay to one minute', () => {
  expect(computeRetryDelayMs(5000, 1)).toBe(60_000);
});

test('lets jitter shorten the delay by half at most', () => {
  expect(computeRetryDelayMs(2, 0)).toBe(2000);
});
