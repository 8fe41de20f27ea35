// Exports the iOS and Android bundles, and fails if one is too large or holds a development module.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_MEGABYTES = 7;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|e2e|src\/testing)\/|__tests__/;
const PLATFORMS = ['ios', 'android'];

function exportBundles(): void {
  // Metro caches modules with EXPO_PUBLIC_API_URL inlined, so the placeholder gets a cache of its own.
  const cacheDirectory = path.join(tmpdir(), 'coincide-bundle-check');
  mkdirSync(cacheDirectory, { recursive: true });
  execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://coincide.example',
      TMPDIR: cacheDirectory,
    },
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`directory=${directory} holds no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);
  const megabytes = statSync(bundlePath).size / 1e6;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The source map of ${bundlePath} does not list /src/App.tsx`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0)
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
