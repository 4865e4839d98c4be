import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import AppText from './AppText';

test('text that shrinks to fit has no fixed line height', async () => {
  await renderComponent(<AppText adjustsFontSizeToFit>1,620</AppText>);

  expect(screen.getByText('1,620')).toHaveStyle({ fontSize: 14, lineHeight: undefined });
});

test('passes aria-live as the prop that Android reads', async () => {
  await renderComponent(<AppText aria-live="polite">Required</AppText>);

  expect(screen.getByText('Required')).toHaveProp('accessibilityLiveRegion', 'polite');
});
