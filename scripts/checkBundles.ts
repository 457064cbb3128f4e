import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, REPOSITORY_ROOT, runPackageCommand } from './commands';

const MAX_ANDROID_BYTECODE_BYTES = 6_240_000;
const MAX_ANDROID_ASSET_BYTES = 1_000_000;
const LISTED_PACKAGE_COUNT = 12;

/** The Hermes compiler has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.|\/node_modules\/(sql\.js|idb-keyval|react-native-web)\//;

/** Text that survives minification, keyed by the development file that holds it. */
const MARKERS = {
  'dev/index.tsx': 'previewServices',
  'dev/testPasscode.ts': 'enableTestPasscode',
  'test/fakes/createFakeServices.ts': 'createFakeServices',
  'test/fakes/fakeLocation.ts': 'Riverside, Portland',
};

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const outputDirectory = createTemporaryDirectory();
runPackageCommand(
  'expo',
  [
    ...['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
    ...['--output-dir', outputDirectory],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ],
  REPOSITORY_ROOT,
);

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(outputDirectory, relativePath));
}

const { fileMetadata }: ExportMetadata = JSON.parse(readOutputFile('metadata.json').toString());

function readSourceMap(platform: Platform): SourceMap {
  return JSON.parse(readOutputFile(`${fileMetadata[platform].bundle}.map`).toString());
}

function sumFileSizes(relativePaths: string[]): number {
  return [...new Set(relativePaths)].reduce(
    (total, relativePath) => total + statSync(path.join(outputDirectory, relativePath)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns each package's name and bundled source size, largest first. */
function listPackageSizes({ sources, sourcesContent }: SourceMap): [string, number][] {
  const sizes = new Map<string, number>();
  sources.forEach((source, index) => {
    const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? 'clearing';
    sizes.set(name, (sizes.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0));
  });
  return [...sizes].sort(([, firstSize], [, secondSize]) => secondSize - firstSize);
}

test('each marker occurs in its development file', () => {
  for (const [filePath, marker] of Object.entries(MARKERS)) {
    const content = readFileSync(path.join(REPOSITORY_ROOT, filePath));
    assert.ok(content.includes(marker), `${filePath} does not contain "${marker}"`);
  }
});

for (const platform of ['ios', 'android'] as const) {
  test(`the ${platform} bundle has the device adapters and no development module`, () => {
    const { sources } = readSourceMap(platform);
    assert.ok(sources.includes(`/src/device/health.${platform}.ts`));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });

  // NativeWind empties its compiled styles whenever another Metro process starts in this checkout.
  test(`the ${platform} bundle has the compiled styles`, () => {
    assert.ok(readOutputFile(fileMetadata[platform].bundle).includes('--color-background'));
  });

  test(`the ${platform} bundle contains no marker`, () => {
    const bundle = readOutputFile(fileMetadata[platform].bundle);
    assert.deepEqual(
      Object.values(MARKERS).filter((marker) => bundle.includes(marker)),
      [],
    );
  });
}

test('the Android bytecode is within its budget', { skip: !HAS_HERMES_COMPILER }, (context) => {
  const byteCount = sumFileSizes([fileMetadata.android.bundle]);
  context.diagnostic(`Bytecode: ${formatMegabytes(byteCount)}. Largest packages by source size:`);
  const packageSizes = listPackageSizes(readSourceMap('android'));
  for (const [name, size] of packageSizes.slice(0, LISTED_PACKAGE_COUNT)) {
    context.diagnostic(`  ${formatMegabytes(size)}  ${name}`);
  }
  assert.ok(
    byteCount < MAX_ANDROID_BYTECODE_BYTES,
    `${byteCount} bytes exceed the budget of ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
});

test('the Android assets are within their budget', (context) => {
  const byteCount = sumFileSizes(fileMetadata.android.assets.map((asset) => asset.path));
  context.diagnostic(`Assets: ${formatMegabytes(byteCount)}`);
  assert.ok(
    byteCount < MAX_ANDROID_ASSET_BYTES,
    `${byteCount} bytes exceed the budget of ${MAX_ANDROID_ASSET_BYTES}`,
  );
});
