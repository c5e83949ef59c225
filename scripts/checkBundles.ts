// Builds the iOS and Android production bundles, and fails if one holds a development file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|server|test|e2e)\//;

execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.gatebook.example' },
  },
);

for (const platform of PLATFORMS) {
  const bundleDirectory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${bundleDirectory}/${mapName}`, 'utf8')) as {
    sources: string[];
  };
  // Proves that paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes('/src/app/App.tsx'))
    throw new Error(`${platform} source map does not list /src/app/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${platform} bundle holds ${developmentSources.join(', ')}`);
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/`);
}
