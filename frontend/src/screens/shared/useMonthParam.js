import { useNavigation, useRoute } from '@react-navigation/native';

import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';

/** Returns `[month, setMonth]` for the route's `month` param, which defaults to the current month. */
export function useMonthParam() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();

  return [params?.month ?? getMonth(today), (month) => navigation.setParams({ month })];
}
