import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import CodeInput from './CodeInput';

async function changeCode({ value, text }) {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
  await renderComponent(<CodeInput label="Code" value={value} {...handlers} />);
  await fireEventAsync.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

test('keeps only the first six digits of pasted text', async () => {
  const { onChange } = await changeCode({ value: '', text: 'Code: 012 345. Valid for 10 minutes.' });

  expect(onChange).toHaveBeenCalledWith('012345');
});

test('completes on the sixth digit', async () => {
  const { onComplete } = await changeCode({ value: '12345', text: '123456' });

  expect(onComplete).toHaveBeenCalledWith('123456');
});

test('does not complete on the fifth digit', async () => {
  const { onComplete } = await changeCode({ value: '1234', text: '12345' });

  expect(onComplete).not.toHaveBeenCalled();
});

test('does not complete again on a seventh digit', async () => {
  const { onComplete } = await changeCode({ value: '123456', text: '1234567' });

  expect(onComplete).not.toHaveBeenCalled();
});

test.each(['11', '111111'])('a pasted code replaces the existing digits %s', async (value) => {
  const { onComplete } = await changeCode({ value, text: `${value}654321` });

  expect(onComplete).toHaveBeenCalledWith('654321');
});
