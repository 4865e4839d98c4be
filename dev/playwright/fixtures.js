import { test as baseTest, expect } from '@playwright/test';
import { createI18n, resolveLanguage } from 'frontend/src/utils/i18n';

import { seedBusiness } from '../demo/seedBusiness';
import { createOwner, generateEmail, getSession, signIn } from '../lib/accounts';
import { buildForwardedHeaders } from '../lib/apiClient';
import { takeSignInCode } from '../lib/signInCodes';

export { expect };

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/** Gives the page its own rate-limit address, as a reverse proxy would. */
function forwardCodeRequests(page) {
  const forwardedHeaders = buildForwardedHeaders();
  return page.route('**/auth/request-code', (route, request) =>
    route.continue({ headers: { ...request.headers(), ...forwardedHeaders } }),
  );
}

/** Approximates the system's text size. Chromium applies text-size-adjust only with `isMobile`. */
function scaleText(page, textScale) {
  return page.addInitScript((percentage) => {
    window.addEventListener('DOMContentLoaded', () => {
      document.body.style.textSizeAdjust = `${percentage}%`;
    });
  }, textScale * 100);
}

function buildAppPath(account) {
  return `/?${new URLSearchParams(account && { session: JSON.stringify(getSession(account)) })}`;
}

/** Every test gets its own users and businesses, so it can change any data. */
export const test = baseTest.extend({
  datasetName: ['demo', { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  baseURL: process.env.E2E_PREVIEW_URL,

  /** The first argument of the functions in lib/accounts.js. */
  backend: { apiUrl: process.env.E2E_API_URL, codeDirectory: process.env.E2E_CODE_DIRECTORY },

  /** The app's translation function for the project's locale: `t('contacts:title')`. */
  t: ({ locale }, provide) => provide(createI18n(resolveLanguage('system', locale)).t),

  /** `readCode(email)` waits for the next emailed sign-in code. */
  readCode: ({ backend }, provide) => provide((email) => takeSignInCode(backend.codeDirectory, email)),

  /**
   * `openApp(account)` opens the app on a new device and returns its page, signed out when `account` is
   * omitted. An uncaught error on any page fails the test.
   */
  openApp: async ({ browser, backend, safeAreaInsets }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (account) => {
      const context = await browser.newContext({ isMobile: TEXT_SCALE !== 1 });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.addInitScript((apiUrl) => Object.assign(window, { testApiUrl: apiUrl }), backend.apiUrl);
      await forwardCodeRequests(page);
      await scaleText(page, TEXT_SCALE);
      const devToolsSession = await context.newCDPSession(page);
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

      await page.goto(buildAppPath(account));
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  /** Like `openApp`, but the first pull stays pending. Returns `{page, completePull}`. */
  openLoadingApp: ({ openApp }, provide) =>
    provide(async (account) => {
      const page = await openApp();
      const firstPull = new Promise((resolve) => page.route('**/sync/pull*', resolve, { times: 1 }));
      await page.goto(buildAppPath(account));
      return { page, completePull: async () => (await firstPull).continue() };
    }),

  /** The owner of a seeded business, with `coOwner` and `records`. */
  demoAccount: async ({ backend, datasetName }, provide) => {
    const account = await signIn(backend, generateEmail('rosa'));
    await provide(await seedBusiness(backend, account, { datasetName }));
  },
  demoPage: async ({ openApp, demoAccount }, provide) => provide(await openApp(demoAccount)),

  /** The owner of a business without records. */
  emptyAccount: async ({ backend }, provide) => provide(await createOwner(backend)),
  emptyPage: async ({ openApp, emptyAccount }, provide) => provide(await openApp(emptyAccount)),
});
