import { Keyboard } from 'react-native';

import { Field, ListRow } from '../../components';
import { useScrollOnFocus } from '../../hooks/useScrollOnFocus';

/**
 * A row that opens a picker, named "<label>, <value>" like a SelectField.
 * @param {?string} props.value The text of the current choice.
 */
export default function SelectRow({ leading, label, value, placeholder, error, onPress, ref }) {
  const viewRef = useScrollOnFocus(ref);
  const text = value || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <ListRow
      ref={viewRef}
      aria-label={`${label}, ${text}`}
      accessibilityHint={error}
      leading={leading}
      overline={label}
      title={text}
      titleColor={value ? 'text' : 'primaryText'}
      chevron="down"
      onPress={handlePress}
    >
      {error && <Field error={error} />}
    </ListRow>
  );
}
