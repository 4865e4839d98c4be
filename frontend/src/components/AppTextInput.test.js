import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import AppTextInput from './AppTextInput';

test.each([
  [undefined, 'Done'],
  ['next', 'Next'],
])('a number pad with enterKeyHint %s gets the button %s', async (enterKeyHint, expected) => {
  await renderComponent(<AppTextInput aria-label="Price" inputMode="decimal" enterKeyHint={enterKeyHint} />);

  expect(screen.getByLabelText('Price')).toHaveProp('inputAccessoryViewButtonLabel', expected);
});
