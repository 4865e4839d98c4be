import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

/** Returns what a subscriber receives when netinfo emits `states`. */
function listReports(states) {
  const reports = [];
  addEventListener.mockImplementation((onChange) => states.forEach(onChange));
  createNetwork('https://api.example.com').subscribe((isConnected) => reports.push(isConnected));
  return reports;
}

test('checks reachability against the app’s own server', () => {
  createNetwork('https://api.example.com');

  expect(configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://api.example.com/healthz' });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  expect(listReports([{ isConnected }])).toEqual([expected]);
});

test('reports a switch from Wi-Fi to mobile data', () => {
  const reports = listReports([
    { isConnected: true, type: 'wifi' },
    { isConnected: true, type: 'cellular' },
  ]);

  expect(reports).toEqual([true, true]);
});

test('does not report a change of signal strength', () => {
  const reports = listReports([
    { isConnected: true, type: 'wifi', details: { strength: 80 } },
    { isConnected: true, type: 'wifi', details: { strength: 60 } },
  ]);

  expect(reports).toEqual([true]);
});
