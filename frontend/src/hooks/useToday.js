import { useContext } from 'react';

import { TodayContext } from '../providers/TodayProvider';

/** Returns the device's date as 'YYYY-MM-DD'. */
export function useToday() {
  return useContext(TodayContext);
}
