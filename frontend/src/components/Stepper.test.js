import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import Stepper from './Stepper';

async function renderStepper(value) {
  const onChange = jest.fn();
  await renderComponent(<Stepper label="Quantity" value={value} min={1} max={10} onChange={onChange} />);
  return onChange;
}

test.each([
  ['Increase Quantity', '2', '3'],
  ['Decrease Quantity', '2', '1'],
  ['Increase Quantity', '', '1'],
  ['Increase Quantity', 'abc', '1'],
  ['Increase Quantity', '2.5', '3'],
  ['Decrease Quantity', '2.5', '2'],
  ['Decrease Quantity', '500', '10'],
])('%s changes %j to %j', async (name, value, expected) => {
  const onChange = await renderStepper(value);

  await fireEventAsync.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['Decrease Quantity', '1'],
  ['Increase Quantity', '10'],
])('%s is disabled at the limit %s', async (name, value) => {
  await renderStepper(value);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('reports typed text unchanged, so that 1.5 does not become 15', async () => {
  const onChange = await renderStepper('1');

  await fireEventAsync.changeText(screen.getByLabelText('Quantity'), '1.5');

  expect(onChange).toHaveBeenCalledWith('1.5');
});
