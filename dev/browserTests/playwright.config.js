import { defineConfig } from '@playwright/test';

import { baseConfig } from '../playwright/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.js',
  outputDir: '../output/results/browserTests',
});
