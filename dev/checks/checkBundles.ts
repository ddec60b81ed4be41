import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportBundles } from '../stack/expo';
import { REPOSITORY_DIRECTORY } from '../stack/service';
import { findForbiddenModules } from './forbiddenModules';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build', 'production');

async function readSources(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')));
  return maps.flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources);
}

/** Exports the production entry, and fails if a bundle holds development, advertising or analytics code. */
async function checkBundles(): Promise<void> {
  await exportBundles(REPOSITORY_DIRECTORY, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ]);
  for (const platform of PLATFORMS) {
    const sources = await readSources(platform);
    assert.ok(sources.includes('/src/ui/App.tsx'), `The ${platform} source map does not list /src/ui/App.tsx`);
    assert.deepEqual(findForbiddenModules(sources), [], `The ${platform} bundle holds forbidden modules`);
    console.log(`${platform}: ${sources.length} modules, none forbidden`);
  }
}

void checkBundles();
