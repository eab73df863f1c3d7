/** Exports the production iOS and Android bundles, and checks their size and their sources. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 10_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|tests|src\/testing)\/|^\/node_modules\/sallang-dev\//;

function exportBundles(): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformFlags, '--source-maps'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { API_URL: 'https://api.invalid', ...process.env, EXPO_OFFLINE: '1' },
  });
}

/** Returns one message for each rule that the bundle of `platform` breaks. */
function checkBundle(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) return [`${directory} has no Hermes bundle`];
  const bundlePath = path.join(directory, bundleName);
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (!sources.includes('/index.ts')) {
    violations.push(`${platform} source map lacks /index.ts, so its paths cannot be checked`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}

exportBundles();
for (const violation of PLATFORMS.flatMap(checkBundle)) {
  console.error(violation);
  process.exitCode = 1;
}
