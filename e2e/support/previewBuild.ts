import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_DIRECTORY = 'dev/dist';

const SOURCE_DIRECTORIES = ['app', 'assets', 'dev', 'src'];
const IGNORED_PATH = /\.test\.tsx?$|^src\/testing|^dev\/(dist|\.expo|node_modules)/;
const FINGERPRINT_PATH = path.join(PREVIEW_DIRECTORY, 'fingerprint.txt');

function calculateFingerprint(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(
      (name) => `${directory}/${name}`,
    ),
  ).filter((sourcePath) => !IGNORED_PATH.test(sourcePath) && statSync(sourcePath).isFile());
  const hash = createHash('sha256');
  for (const sourcePath of ['package-lock.json', ...sourcePaths.sort()]) {
    hash.update(sourcePath).update(readFileSync(sourcePath));
  }
  return hash.digest('hex');
}

/** Exports the dev entry to PREVIEW_DIRECTORY, unless its sources are unchanged. */
export default function buildPreview(): void {
  const fingerprint = calculateFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint)
    return;
  console.log('Exporting the browser preview…');
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}
