import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ScrollView, View } from 'react-native';

import { darkTheme } from './src/constants/theme';
import { openSetting } from './test/flows/auth';
import { createSignedInPhone, launchApp, renderApp } from './test/renderApp';
import { pressButton, selectChip } from './test/screenActions';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => hideSplashScreen.mockClear());

test('hides the splash screen once the first screen is ready', async () => {
  await renderApp();

  expect(hideSplashScreen).toHaveBeenCalled();
});

describe('after a crash at launch', () => {
  /** Launches the app on storage that cannot be read. Returns the function that repairs it. */
  async function launchWithFailingStorage() {
    const { services } = await createSignedInPhone();
    const getItem = jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await launchApp(services);
    consoleError.mockRestore();
    return () => getItem.mockRestore();
  }

  test('says that saved data is safe', async () => {
    await launchWithFailingStorage();

    expect(screen.getByText('Everything you saved is still on this phone.')).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    await launchWithFailingStorage();

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('opens the business on retry', async () => {
    const repairStorage = await launchWithFailingStorage();
    repairStorage();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'My Day' })).toBeSelected();
  });
});

describe('the Dark setting', () => {
  async function selectDarkAppearance() {
    const { services } = await renderApp();
    await openSetting('Appearance');
    await selectChip('Dark');
    return services.systemAppearance;
  }

  test('reaches the system pickers', async () => {
    const systemAppearance = await selectDarkAppearance();

    expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('reaches the root view', async () => {
    const systemAppearance = await selectDarkAppearance();

    expect(systemAppearance.setBackgroundColor).toHaveBeenLastCalledWith(darkTheme.colors.page);
  });
});

test('a form scrolls to its first error when that is on a picker field', async () => {
  await renderApp();
  await pressButton('Sale');
  View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 300));

  await pressButton('Save sale');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 284 });
});
