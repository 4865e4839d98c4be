import { defineConfig } from '@playwright/test';

import { baseConfig } from '../playwright/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.scenes.js',
  outputDir: '../output/results/screenshots',
  projects: [
    { name: 'light-en' },
    {
      name: 'dark-es',
      use: {
        viewport: { width: 360, height: 640 },
        safeAreaInsets: { top: 24, bottom: 24 },
        colorScheme: 'dark',
        locale: 'es-MX',
        datasetName: 'stress',
      },
    },
  ],
});
