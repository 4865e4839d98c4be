import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('checks reachability against the app’s own server', () => {
  createNetwork('https://api.example.com');

  expect(configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://api.example.com/healthz' });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((onChange) => onChange({ isConnected }));

  createNetwork('https://api.example.com').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
