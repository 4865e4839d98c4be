import { renderAsync, screen } from '@testing-library/react-native';

import App from '../App';
import { createFakeClock } from './fakes/clock';
import { createFakeServer } from './fakes/server';
import { createFakeServices } from './fakes/services';
import { expectAccessibleTree, flushUpdates, runAndFlush } from './screenActions';
import { signInDevice } from './testDevice';

/** Starts the app on `services`, as a launch of the phone app does. */
export async function launchApp(services) {
  jest.useFakeTimers();
  await renderAsync(<App services={services} />);
  await flushUpdates();
  expectAccessibleTree();
}

/** Closes the app on screen. One app is on screen at a time; startTestDevice runs one without screens. */
export async function closeApp() {
  await screen.unmountAsync();
}

/** Returns a phone on which the app was never opened. Pass another phone's `server` and `clock` to share them. */
export function createPhone({
  now,
  clock = createFakeClock(now),
  server = createFakeServer({ clock }),
  localeTag,
} = {}) {
  const services = createFakeServices({ server, clock, localeTag });

  return {
    clock,
    server,
    services,
    setConnected: (isConnected) => runAndFlush(() => services.network.setConnected(isConnected)),

    /** Moves the clock to `instant` and returns the app to the foreground. */
    async resumeAt(instant) {
      clock.setTime(instant);
      await runAndFlush(services.appState.enterForeground);
    },

    async restartApp() {
      await closeApp();
      await launchApp(services);
    },
  };
}

/**
 * Returns a phone whose user, rosa@example.com, is signed in to a synced business with `records`, such as
 * `{contact: [...]}`. Other options go to createPhone. The app is not launched yet.
 */
export async function createSignedInPhone({ records, ...phoneOptions } = {}) {
  const phone = createPhone(phoneOptions);
  const session = phone.server.seedBusiness({ records });
  await signInDevice(phone.services, session);

  return {
    ...phone,
    session,
    listServerRecords: (entity) => phone.server.listRecords(session, entity),
    /** Saves `edits` from another phone, and waits until this one has pulled them. */
    saveRemoteEdits: (edits) => runAndFlush(() => phone.server.saveEdits(session, edits)),
  };
}

/** Launches the app on a signed-in phone and returns that phone. By default it is 2027-03-10, 09:00 UTC. */
export async function renderApp(options) {
  const phone = await createSignedInPhone(options);
  await launchApp(phone.services);
  return phone;
}
