// Exports both phone bundles, and checks their size and that they hold nothing from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 9e6;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|node_modules\/(maplibre-gl|react-native-web|react-dom)\//;

/** A production export refuses to run without these. The bundles are never installed. */
const PLACEHOLDER_VARIABLES = {
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@wakereel.example',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-wakereel',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
};

function findViolations(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc')) ?? '',
  );
  const sizeBytes = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `bundle holds ${source}`);
  if (!sources.includes('/index.ts'))
    violations.push('source map lacks /index.ts, so its paths cannot be checked');
  if (sizeBytes > MAX_BYTECODE_BYTES) violations.push(`sizeBytes ${sizeBytes} exceeds ${MAX_BYTECODE_BYTES}`);
  return violations.map((violation) => `${platform}: ${violation}`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'wakereel-export-'));
try {
  execFileSync(
    'expo',
    [
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, ...PLACEHOLDER_VARIABLES } },
  );
  const violations = PLATFORMS.flatMap((platform) => findViolations(outputDirectory, platform));
  violations.forEach((violation) => console.error(violation));
  process.exitCode = violations.length === 0 ? 0 : 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
