import { useState } from 'react';
import { Keyboard } from 'react-native';

import { toLocalDate, toLocalTime } from '../utils/dates';
import { useServices } from './useServices';

/**
 * Returns `{openPicker, picker}`; render `picker` beside the control that calls `openPicker`.
 * @param {'date'|'time'} options.mode
 * @param {string} options.title
 * @param {?string} options.value 'YYYY-MM-DD' or 'HH:mm'. Without one, the picker starts at the current time.
 * @param {string} [options.minimumDate]
 * @param {string} [options.maximumDate]
 * @param {(value: string) => void} options.onChange
 */
export function useDateTimePicker({ mode, value, onChange, ...pickerProps }) {
  const { DateTimePicker, clock } = useServices();
  const [initialValue, setInitialValue] = useState(null);

  function openPicker() {
    const formatInstant = mode === 'date' ? toLocalDate : toLocalTime;
    Keyboard.dismiss();
    setInitialValue(value || formatInstant(clock.getTime()));
  }

  function handleConfirm(selectedValue) {
    setInitialValue(null);
    onChange(selectedValue);
  }

  const picker = initialValue && (
    <DateTimePicker
      {...pickerProps}
      mode={mode}
      value={initialValue}
      onConfirm={handleConfirm}
      onDismiss={() => setInitialValue(null)}
    />
  );
  return { openPicker, picker };
}
