import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      title="Date"
      value="2027-03-10"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

function setUpPlatform(os) {
  let replacedProperty;
  beforeEach(() => {
    setTimeZone('America/Mexico_City');
    replacedProperty = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replacedProperty.restore());
}

describe('on Android', () => {
  setUpPlatform('android');

  async function openDialog(props) {
    await renderComponent(buildPicker(props));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('the bounds include the whole first and last local day', async () => {
    const dialog = await openDialog({ minimumDate: '2027-03-01', maximumDate: '2027-03-10' });

    expect(dialog.minimumDate).toEqual(new Date('2027-03-01T00:00:00-06:00'));
    expect(dialog.maximumDate).toEqual(new Date('2027-03-10T23:59:00-06:00'));
  });

  test.each([
    ['date', '2027-03-10', '2027-03-12'],
    ['time', '08:00', '21:30'],
  ])('confirms the local %s of the selection', async (mode, value, expected) => {
    const dialog = await openDialog({ mode, value });

    dialog.onValueChange({}, new Date('2027-03-12T21:30:00-06:00'));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  test('does not reopen the dialog when the parent renders again', async () => {
    await openDialog();

    await screen.rerenderAsync(buildPicker({ onConfirm: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', async () => {
    await openDialog();

    await screen.unmountAsync();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  setUpPlatform('ios');

  async function pressButtonAfterSelection(name, props) {
    await renderComponent(buildPicker(props));
    await fireEventAsync(
      screen.getByLabelText('Date'),
      'valueChange',
      {},
      new Date('2027-03-12T21:30:00-06:00'),
    );
    await fireEventAsync.press(screen.getByRole('button', { name }));
  }

  test('Done confirms the selected local date', async () => {
    await pressButtonAfterSelection('Done');

    expect(onConfirm).toHaveBeenCalledWith('2027-03-12');
  });

  test('Done confirms the selected local time', async () => {
    await pressButtonAfterSelection('Done', { mode: 'time', value: '08:00' });

    expect(onConfirm).toHaveBeenCalledWith('21:30');
  });

  test('Close discards the selection', async () => {
    await pressButtonAfterSelection('Close');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
