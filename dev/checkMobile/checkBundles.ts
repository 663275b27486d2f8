import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import licenseFile from '../../apps/mobile/assets/licenses.json';
import { findBundledPackages } from '../licenses/bundledPackages';
import { buildBundle, compileToBytecode, PLATFORMS } from './mobileTools';

const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|bench)\/|node_modules\/react-native-web\//;

export async function checkBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    const { bundlePath, modulePaths } = buildBundle({
      name: 'release',
      platform,
      entryPath: 'apps/mobile/index.js',
    });

    await test(`the ${platform} release bundle contains no development module`, () => {
      const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
      assert.deepEqual(developmentPaths, []);
    });

    await test(`the Licenses screen lists each package of the ${platform} bundle`, () => {
      const unlistedNames = [...findBundledPackages(modulePaths).keys()].filter(
        (name) => !licenseFile.licenses.some((entry) => entry.name === name),
      );
      assert.deepEqual(unlistedNames, [], 'run "npm run licenses"');
    });

    await test(`the ${platform} release bundle compiles to Hermes bytecode`, (context) => {
      const { size } = statSync(compileToBytecode(bundlePath));
      context.diagnostic(`${modulePaths.length} modules, ${size} bytes`);
      assert.ok(size > 0);
    });
  }

  await test('the dev entry point bundles with the fake store', () => {
    const { modulePaths } = buildBundle({
      name: 'fake-store',
      platform: 'android',
      entryPath: 'dev/phone/index.js',
    });
    assert.ok(modulePaths.includes('dev/billing.fake.ts'));
  });
}
