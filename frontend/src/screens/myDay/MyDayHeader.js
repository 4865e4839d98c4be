import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderTitle, ScreenHeader } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { toLocalTime } from '../../utils/dates';
import MonthFigures from './MonthFigures';
import MonthFiguresSkeleton from './MonthFiguresSkeleton';

function getDayPeriod(time) {
  if (time < '05:00' || time >= '19:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export default function MyDayHeader({ isLoading }) {
  const { t } = useTranslation('myDay');
  const { formatFullDate } = useFormatters();
  const { appState, clock } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const dayPeriod = useSyncExternalStore(appState.subscribeToForeground, () =>
    getDayPeriod(toLocalTime(clock.getTime())),
  );

  const calendarAction = {
    icon: 'calendar-outline',
    variant: 'headerFilled',
    label: t('openCalendar'),
    onPress: () => navigation.navigate('Calendar'),
  };

  return (
    <ScreenHeader
      isLarge
      titleContent={<HeaderTitle title={t(`greeting.${dayPeriod}`)} subtitle={formatFullDate(today)} />}
      actions={[calendarAction]}
    >
      {isLoading ? <MonthFiguresSkeleton /> : <MonthFigures />}
    </ScreenHeader>
  );
}
