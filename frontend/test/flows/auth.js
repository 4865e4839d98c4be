/** Steps through sign-in and the account screens. `phone` is the result of createPhone or renderApp. */
import { createPhone, createSignedInPhone, launchApp } from '../renderApp';
import { enterText, flushUpdates, openMoreScreen, pressButton } from '../screenActions';
import { CO_OWNER_EMAIL, OWNER_EMAIL } from '../syncScenario';
import { signInDevice } from '../testDevice';

/** Launches the app on a phone that never had it, and returns that phone. Takes the options of createPhone. */
export async function renderSignedOutApp(options) {
  const phone = createPhone(options);
  await launchApp(phone.services);
  return phone;
}

/** Returns the signed-in phone of a new co-owner of the business on `ownerPhone`. The app is not launched. */
export async function createCoOwnerPhone({ server, clock, session }) {
  const phone = createPhone({ server, clock });
  server.inviteMember(session, CO_OWNER_EMAIL);
  await signInDevice(phone.services, server.signIn(CO_OWNER_EMAIL));
  return phone;
}

/** Launches the app for a co-owner. Returns their phone, with `ownerPhone`. Takes the options of renderApp. */
export async function renderCoOwnerApp(options) {
  const ownerPhone = await createSignedInPhone(options);
  const phone = await createCoOwnerPhone(ownerPhone);
  await launchApp(phone.services);
  return { ...phone, ownerPhone };
}

export async function requestCode(email = OWNER_EMAIL) {
  await enterText('Email', email);
  await pressButton('Send code');
}

export async function enterEmailedCode(phone, email = OWNER_EMAIL) {
  await enterText('Six-digit code', phone.server.getSignInCode(email));
  await flushUpdates();
}

export async function signIn(phone, email = OWNER_EMAIL) {
  await requestCode(email);
  await enterEmailedCode(phone, email);
}

export async function createBusiness() {
  await enterText('Business name', 'Rosa’s Wellness');
  await enterText('Monthly points goal', '2500');
  await pressButton('Create business');
  await flushUpdates();
}

/** Presses the Settings row titled `title`. Starts on any tab. */
export async function openSetting(title) {
  await openMoreScreen('Settings');
  await pressButton(title);
}

/** Starts on any tab and ends on Members. */
export async function inviteCoOwner(email = CO_OWNER_EMAIL) {
  await openSetting('Members');
  await pressButton('Invite a co-owner');
  await enterText('Email', email);
  await pressButton('Send invitation');
}

/** Starts on any tab. */
export async function signOut() {
  await openSetting('Sign out');
  await pressButton('Sign out');
}
