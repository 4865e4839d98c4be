import { NavigationContext } from '@react-navigation/native';
import { act, renderHookAsync } from '@testing-library/react-native';

import { buildContact } from '../../test/factories';
import { flushSync, startSyncScenario } from '../../test/syncScenario';
import { buildCreate } from '../domain/edits';
import { listRecords } from '../domain/records';
import ServicesProvider from '../providers/ServicesProvider';
import SessionProvider from '../providers/SessionProvider';
import { useRecords } from './useRecords';
import { useSaveEdits } from './useSaveEdits';

/** Renders a screen that counts contacts, and then saves one. */
async function saveContactOnScreen({ isFocused }) {
  const { device } = await startSyncScenario();
  await device.stop();
  const navigation = { isFocused: () => isFocused, addListener: jest.fn(() => jest.fn()) };
  const Wrapper = ({ children }) => (
    <ServicesProvider services={device.services}>
      <SessionProvider>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </SessionProvider>
    </ServicesProvider>
  );
  const useScreen = () => ({
    contactCount: useRecords((records) => listRecords(records, 'contact').length),
    saveEdits: useSaveEdits(),
  });
  const { result } = await renderHookAsync(useScreen, { wrapper: Wrapper });
  await act(flushSync);
  await act(() => result.current.saveEdits([buildCreate('contact', buildContact())]));
  const [, emitFocus] = navigation.addListener.mock.lastCall;
  return { result, emitFocus };
}

beforeEach(() => jest.useFakeTimers());

test('updates a focused screen after a save', async () => {
  const { result } = await saveContactOnScreen({ isFocused: true });

  expect(result.current.contactCount).toBe(1);
});

test('does not update a hidden screen after a save', async () => {
  const { result } = await saveContactOnScreen({ isFocused: false });

  expect(result.current.contactCount).toBe(0);
});

test('updates a hidden screen when it gains focus', async () => {
  const { result, emitFocus } = await saveContactOnScreen({ isFocused: false });

  act(emitFocus);

  expect(result.current.contactCount).toBe(1);
});
