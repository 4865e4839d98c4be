import { useState } from 'react';

import { SelectField, Sheet } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getMonth, listMonthsEndingAt } from '../../utils/dates';
import { capitalizeText } from '../../utils/text';
import CheckRow from './CheckRow';

const OFFERED_MONTH_COUNT = 36;

export default function MonthField({ label, value, onChange }) {
  const { formatMonth } = useFormatters();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const months = listMonthsEndingAt(getMonth(today), OFFERED_MONTH_COUNT).reverse();
  const getMonthText = (month) => capitalizeText(formatMonth(month));

  function selectMonth(month) {
    onChange(month);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SelectField
        icon="calendar-outline"
        label={label}
        value={getMonthText(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isPadded={false}
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        {months.map((month) => (
          <CheckRow
            key={month}
            role="radio"
            title={getMonthText(month)}
            isChecked={month === value}
            onPress={() => selectMonth(month)}
          />
        ))}
      </Sheet>
    </>
  );
}
