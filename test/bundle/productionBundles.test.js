import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { runExpo } from './runExpo.js';

const OUTPUT_DIRECTORY = 'build/bundle';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_BYTECODE_BYTES = 8_000_000;

function readBundle(platform) {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { bytecode: readFileSync(bundlePath), sources };
}

describe('production bundles', () => {
  before(() => runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]));

  for (const platform of ['ios', 'android']) {
    test(`${platform} compiles to Hermes bytecode`, () => {
      assert.equal(readBundle(platform).bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    test(`${platform} is at most 8 MB`, (context) => {
      const byteCount = readBundle(platform).bytecode.length;

      context.diagnostic(`bytecode ${platform} ${byteCount} bytes`);
      assert.ok(byteCount <= MAX_BYTECODE_BYTES, `byteCount=${byteCount}`);
    });

    test(`${platform} holds the app and its native adapters`, () => {
      const { sources } = readBundle(platform);

      assert.ok(sources.includes('/src/App.js'));
      assert.ok(sources.includes('/src/services/device/MapView.js'));
    });

    // With two copies of @firebase/app, Auth and Firestore register in one and fail in the other.
    test(`${platform} holds one copy of Firebase, in its React Native builds`, () => {
      const { sources } = readBundle(platform);

      const findSources = (directory) => sources.filter((source) => source.includes(directory));
      assert.equal(findSources('/@firebase/app/').length, 1);
      assert.match(findSources('/@firebase/auth/')[0], /\/rn\//);
      assert.match(findSources('/@firebase/firestore/')[0], /\.rn\.js$/);
    });

    test(`${platform} holds no development, test or server code`, () => {
      const { sources } = readBundle(platform);

      const forbiddenSources = sources.filter((source) =>
        /^\/(dev|test|scripts|functions\/src)\//.test(source),
      );
      assert.deepEqual(forbiddenSources, []);
    });
  }
});
