import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { VIEWPORTS } from '../support/fixtures';
import { CAMERA_PORTRAIT_PATH } from './drawCameraPortrait';

const launchOptions = baseConfig.use?.launchOptions;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: ['../support/startPreviewServer.ts', './drawCameraPortrait.ts'],
  use: {
    ...baseConfig.use,
    launchOptions: {
      ...launchOptions,
      args: [
        ...(launchOptions?.args ?? []),
        `--use-file-for-fake-video-capture=${CAMERA_PORTRAIT_PATH}`,
      ],
    },
  },
  outputDir: '../../test-results',
  workers: '75%',
  timeout: 300_000,
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport },
    // A printed badge does not depend on the viewport.
    testIgnore: name === 'ipadLandscape' ? [] : 'badges.spec.ts',
  })),
});
