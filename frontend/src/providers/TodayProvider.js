import { createContext, useContext, useEffect, useState } from 'react';

import { getDayRange, toLocalDate } from '../utils/dates';
import { ServicesContext } from './ServicesProvider';

export const TodayContext = createContext(null);

/** Provides the device's date, and updates it at midnight and on return to the foreground. */
export default function TodayProvider({ children }) {
  const { appState, clock } = useContext(ServicesContext);
  const [today, setToday] = useState(() => toLocalDate(clock.getTime()));

  useEffect(() => {
    let midnightTimer;

    function refreshToday() {
      const nowMs = clock.getTime();
      const date = toLocalDate(nowMs);
      setToday(date);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshToday, Date.parse(getDayRange(date).end) - nowMs);
    }

    refreshToday();
    const unsubscribe = appState.subscribeToForeground(refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      unsubscribe();
    };
  }, [appState, clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
