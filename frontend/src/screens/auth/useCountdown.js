import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

const MS_PER_SECOND = 1000;

/** Counts down from `durationSeconds` to 0. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds) {
  const { clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(clock.getTime);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((clock.getTime() - startTimeMs) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [clock, durationSeconds, isRunning, startTimeMs]);

  function restartCountdown() {
    setStartTimeMs(clock.getTime());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
