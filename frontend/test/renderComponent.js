import { renderAsync } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import FeedbackProvider from '../src/providers/FeedbackProvider';
import ThemeProvider from '../src/providers/ThemeProvider';
import { createI18n } from '../src/utils/i18n';

const i18n = createI18n('en');

function PresentationProviders({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="light">
        <FeedbackProvider>{children}</FeedbackProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Renders `element` with the theme, English text and feedback, and without services or navigation. */
export function renderComponent(element) {
  return renderAsync(element, { wrapper: PresentationProviders });
}
