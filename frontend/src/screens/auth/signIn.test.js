import { screen } from '@testing-library/react-native';

import {
  createBusiness,
  enterEmailedCode,
  renderSignedOutApp,
  requestCode,
  signIn,
} from '../../../test/flows/auth';
import { createPhone, launchApp } from '../../../test/renderApp';
import { advanceTimers, enterText, pressButton, runAndFlush } from '../../../test/screenActions';
import { ApiError } from '../../services/api/ApiError';

const UNREACHABLE_TEXT = "Can't connect. Check your internet.";

async function renderCodeScreen() {
  const phone = await renderSignedOutApp();
  await requestCode();
  return phone;
}

async function renderCreateBusinessScreen(options) {
  const phone = await renderSignedOutApp(options);
  await signIn(phone);
  return phone;
}

describe('Sign in', () => {
  test('refuses an incomplete email and keeps it', async () => {
    await renderSignedOutApp();

    await requestCode('rosa@example');

    expect(screen.getByText('Enter an email like rosa@example.com.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('rosa@example');
  });

  test('sends the code to the trimmed, lowercase email', async () => {
    await renderSignedOutApp();

    await requestCode(' Rosa@Example.com ');

    expect(screen.getByText('We sent a code to rosa@example.com')).toBeOnTheScreen();
  });

  test('offers a retry when the server is unreachable', async () => {
    const { server } = await renderSignedOutApp();
    server.setReachable(false);
    await requestCode();
    server.setReachable(true);

    await pressButton(UNREACHABLE_TEXT);

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  test.each([
    [840, 'Too many tries. Try again in 14 minutes.'],
    [20_000, 'Too many tries. Try again in 6 hours.'],
  ])('says how long a rate limit of %i seconds lasts', async (retryAfterSeconds, expected) => {
    const { services } = await renderSignedOutApp();
    jest
      .spyOn(services.api, 'requestCode')
      .mockRejectedValue(new ApiError({ code: 'rate_limited', retryAfterSeconds }));

    await requestCode();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Code', () => {
  async function renderFinishedCountdown() {
    const phone = await renderCodeScreen();
    phone.clock.advanceTime(60_000);
    await advanceTimers(1000);
    return phone;
  }

  test('says that a code is wrong', async () => {
    await renderCodeScreen();

    await enterText('Six-digit code', '000000');

    expect(screen.getByText('That code isn’t right. Check it and try again.')).toBeOnTheScreen();
  });

  test('says that a code has expired', async () => {
    const phone = await renderCodeScreen();
    phone.clock.advanceTime(11 * 60_000);

    await enterEmailedCode(phone);

    expect(screen.getByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
  });

  test('counts time in the background toward the resend countdown', async () => {
    const { clock } = await renderCodeScreen();

    clock.advanceTime(45_000);
    await advanceTimers(1000);

    expect(screen.getByText('You can ask for a new code in 15 s')).toBeOnTheScreen();
  });

  test('sends a new code after the countdown', async () => {
    const { server } = await renderFinishedCountdown();
    const firstCode = server.getSignInCode('rosa@example.com');

    await pressButton('Send a new code');

    expect(server.getSignInCode('rosa@example.com')).not.toBe(firstCode);
  });

  test('restarts the countdown with a new code', async () => {
    await renderFinishedCountdown();

    await pressButton('Send a new code');

    expect(screen.getByText('You can ask for a new code in 60 s')).toBeOnTheScreen();
  });

  test('retries the typed code when the server was unreachable', async () => {
    const phone = await renderCodeScreen();
    phone.server.setReachable(false);
    await enterEmailedCode(phone);
    phone.server.setReachable(true);

    await pressButton(UNREACHABLE_TEXT);

    expect(screen.getByText('Set up your business')).toBeOnTheScreen();
  });
});

describe('Create business', () => {
  const getBusiness = ({ server }) => server.signIn('rosa@example.com').business;

  test('takes the currency and the country from the device', async () => {
    const phone = await renderCreateBusinessScreen({ localeTag: 'en-CA' });

    await createBusiness();

    expect(getBusiness(phone)).toMatchObject({ currency: 'CAD', countryCode: 'CA' });
  });

  test('saves a currency that was found by name', async () => {
    const phone = await renderCreateBusinessScreen();

    await pressButton('Currency, US Dollar');
    await enterText('Search name or code', 'peso mex');
    await pressButton('Mexican Peso');
    await createBusiness();

    expect(getBusiness(phone).currency).toBe('MXN');
  });

  test('requires the name and the points goal', async () => {
    await renderCreateBusinessScreen();

    await pressButton('Create business');

    expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
  });

  test('says when there is no invitation', async () => {
    await renderCreateBusinessScreen();

    await pressButton('Check for an invitation');

    expect(screen.getByText('None yet. Ask the owner to invite the email below.')).toBeOnTheScreen();
  });

  test('shows whose business a later invitation opens', async () => {
    const { server } = await renderCreateBusinessScreen();
    server.inviteMember(server.seedBusiness({ email: 'marta@example.com' }), 'rosa@example.com');

    await pressButton('Check for an invitation');

    expect(screen.getByText('Owner: marta@example.com')).toBeOnTheScreen();
  });

  test('returns to Sign in when the session has expired', async () => {
    const { server } = await renderCreateBusinessScreen();
    await runAndFlush(() => server.expireSessions('rosa@example.com'));

    await createBusiness();

    expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
  });
});

describe('notification step', () => {
  test.each([
    ['Turn on notifications', true],
    ['Not now', false],
  ])('opens My Day after "%s" with isGranted %s', async (label, isGranted) => {
    const phone = createPhone();
    phone.server.seedBusiness();
    phone.services.push.setPermissionStatus('undetermined');
    await launchApp(phone.services);
    await signIn(phone);

    await pressButton(label);

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
    expect(await phone.services.push.getPermission()).toMatchObject({ isGranted });
  });
});
