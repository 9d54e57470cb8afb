import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down from `durationSeconds` by the clock, so it also advances in the background. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(() => Date.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const updateElapsed = () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000));
    const timer = setInterval(updateElapsed, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restartCountdown() {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds), restartCountdown };
}
