import { findChromium } from './findChromium';

export const baseConfig = {
  globalSetup: require.resolve('./globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
  },
};
