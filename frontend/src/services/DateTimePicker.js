import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { useTheme } from '../hooks/useTheme';
import { toInstant, toLocalDate, toLocalTime } from '../utils/dates';

// A time needs a date to become a Date; this one has no daylight-saving transition.
const TIME_REFERENCE_DATE = '2001-01-10';

function toDateObject(date, time) {
  return date ? new Date(toInstant(date, time)) : undefined;
}

function buildNativeProps({ mode, value, minimumDate, maximumDate }) {
  return {
    mode,
    value: mode === 'date' ? toDateObject(value, '12:00') : toDateObject(TIME_REFERENCE_DATE, value),
    minimumDate: toDateObject(minimumDate, '00:00'),
    maximumDate: toDateObject(maximumDate, '23:59'),
  };
}

function formatSelection(mode, dateObject) {
  return mode === 'date' ? toLocalDate(dateObject.getTime()) : toLocalTime(dateObject.getTime());
}

function AndroidPicker({ onConfirm, onDismiss, ...props }) {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildNativeProps(props),
      onValueChange: (_event, dateObject) => onConfirm(formatSelection(mode, dateObject)),
      onDismiss,
      onError: (error) => {
        console.error(`Failed to open the ${mode} picker`, error);
        onDismiss();
      },
    }),
  );

  // Opening once keeps the user's unconfirmed selection when the parent renders again.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker({ title, value, onConfirm, onDismiss, ...props }) {
  const { t, i18n } = useTranslation('components');
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  const isDate = props.mode === 'date';

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <NativeDateTimePicker
        {...buildNativeProps({ ...props, value: selectedValue })}
        accessibilityLabel={title}
        display={isDate ? 'inline' : 'spinner'}
        // Month names follow the app's language; the 12- or 24-hour clock follows the device.
        locale={isDate ? i18n.language : undefined}
        accentColor={colors.primaryText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, dateObject) => setSelectedValue(formatSelection(props.mode, dateObject))}
        style={styles.picker}
      />
    </Sheet>
  );
}

/**
 * The system date or time picker: a dialog on Android, a sheet on iOS. Mount it only while it is open.
 * @param {'date'|'time'} props.mode
 * @param {string} props.title
 * @param {string} props.value 'YYYY-MM-DD' or 'HH:mm'.
 * @param {string} [props.minimumDate]
 * @param {string} [props.maximumDate]
 * @param {(value: string) => void} props.onConfirm
 * @param {Function} props.onDismiss
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
