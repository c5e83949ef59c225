import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { VIEWPORTS } from '../support/fixtures';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  metadata: { isSeeded: true },
  // Two sign-ins of one demo account would replace each other's code.
  workers: 1,
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({ name, use: { viewport } })),
});
