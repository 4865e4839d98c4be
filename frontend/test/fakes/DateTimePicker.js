import { fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

const PICKER_LABEL = 'System date and time picker';
const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^\d{2}:\d{2}$/ };

/** Fake of services.DateTimePicker. Like the system picker, it cannot select a date outside its bounds. */
export default function FakeDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  function handleChangeText(text) {
    if (!VALUE_PATTERNS[mode].test(text)) {
      throw new Error(`value must be a ${mode}, got ${text}`);
    }
    if (text < minimumDate || text > maximumDate) {
      throw new Error(`value must be within ${minimumDate}..${maximumDate}, got ${text}`);
    }
    onConfirm(text);
  }

  return (
    <TextInput aria-label={PICKER_LABEL} value={value} onChangeText={handleChangeText} onBlur={onDismiss} />
  );
}

/** Returns the open picker's element; its display value is the initial selection. */
function getDateTimePicker() {
  return screen.getByLabelText(PICKER_LABEL);
}

/** Confirms `value` ('YYYY-MM-DD' or 'HH:mm') in the open picker. */
export async function pickDateTime(value) {
  await fireEventAsync.changeText(getDateTimePicker(), value);
}
