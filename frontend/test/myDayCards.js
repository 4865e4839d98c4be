import { getMyDay } from '../src/domain/myDay';
import { MY_DAY_REASONS } from '../src/domain/myDayOrder';

/** Returns every card of `today`, as My Day lists them with all reasons expanded. */
export function listMyDayCards(records, today) {
  return getMyDay(records, today, MY_DAY_REASONS).rows;
}
