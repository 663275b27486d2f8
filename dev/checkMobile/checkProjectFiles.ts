import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { test } from 'node:test';
import mobilePackage from '../../apps/mobile/package.json';
import { fonts } from '../../apps/mobile/src/theme/tokens';
import storeListing from '../../apps/mobile/storeListing.json';
import { APP_DIRECTORY } from './mobileTools';

const ANDROID_SOURCES = 'android/app/src/main';
const IOS_CATALOG = 'ios/Linnet/Images.xcassets';
const FONT_FILE_NAMES = Object.values(fonts)
  .map((name) => `${name}.ttf`)
  .toSorted();

function readAppFile(path: string): string {
  return readFileSync(join(APP_DIRECTORY, path), 'utf8');
}

/** Returns the matching paths below `directory`, relative to it. */
function listAppPaths(directory: string, pattern: RegExp): string[] {
  const paths = readdirSync(join(APP_DIRECTORY, directory), { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => pattern.test(path)).toSorted();
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].toSorted();
}

function assertContainsAll(container: string | string[], expectedItems: string[]): void {
  const missingItems = expectedItems.filter((item) => !container.includes(item));
  assert.deepEqual(missingItems, []);
}

/** Returns references such as `@drawable/ic_notification` for what the resource file defines. */
function listDefinedResources(path: string): string[] {
  const type = basename(dirname(path)).replace(/-.*/, '');
  if (type !== 'values') return [`@${type}/${parse(path).name}`];
  const elements = listMatches(
    readAppFile(join(ANDROID_SOURCES, path)),
    /<(color|string|style) name="\w+/g,
  );
  return elements.map((element) => element.replace('<', '@').replace(' name="', '/'));
}

export async function checkStoreListing(): Promise<void> {
  await test('storeListing.json has the privacyPolicyUrl that both stores require', () => {
    assert.match(String(storeListing.privacyPolicyUrl), /^https:\/\/./);
  });
}

export async function checkAndroidProject(): Promise<void> {
  const buildScript = readAppFile('android/app/build.gradle');

  await test('Gradle packages exactly the fonts of the theme', () => {
    const assetsPath = /(?<=assets\.srcDir ")[^"]+/.exec(buildScript)?.[0] ?? '';
    assert.deepEqual(
      listAppPaths(join('android/app', assetsPath, 'fonts'), /\.ttf$/),
      FONT_FILE_NAMES,
    );
  });

  await test('the Android resources that are defined and that are referenced are the same', () => {
    const xml = listAppPaths(ANDROID_SOURCES, /\.xml$/)
      .map((path) => readAppFile(join(ANDROID_SOURCES, path)))
      .join('');
    // AppCompat defines the resources that start with `abc_`.
    const references = listMatches(xml, /@[a-z]+\/(?!abc_)\w+/g);
    const definitions = listAppPaths(ANDROID_SOURCES, /^res.*\.\w+$/).flatMap(listDefinedResources);
    assert.deepEqual(new Set(references), new Set(definitions));
  });

  await test('the Android manifest names exactly the Kotlin classes of the app', () => {
    const classNames = listAppPaths(ANDROID_SOURCES, /\.kt$/).map((path) => parse(path).name);
    const manifest = readAppFile(`${ANDROID_SOURCES}/AndroidManifest.xml`);
    assert.deepEqual(listMatches(manifest, /(?<=android:name="\.)\w+/g), classNames);
  });

  await test('the Android version equals the package version', () => {
    assert.deepEqual(listMatches(buildScript, /(?<=versionName ")[^"]+/g), [mobilePackage.version]);
  });
}

export async function checkIosProject(): Promise<void> {
  const project = readAppFile('ios/Linnet.xcodeproj/project.pbxproj');
  const assetNames = listAppPaths(IOS_CATALOG, /set$/);

  await test("Xcode's build phases hold exactly the app's sources, resources and fonts", () => {
    const fileNames = listAppPaths('ios/Linnet', /\.(swift|mm?|storyboard|xcassets|xcprivacy)$/);
    const builtNames = listMatches(project, /\S+(?= in (Sources|Resources) \*\/,)/g);
    assert.deepEqual(builtNames, [...fileNames, ...FONT_FILE_NAMES].toSorted());
  });

  await test('Info.plist registers exactly the fonts of the theme', () => {
    assert.deepEqual(
      listMatches(readAppFile('ios/Linnet/Info.plist'), /[\w-]+\.ttf/g),
      FONT_FILE_NAMES,
    );
  });

  await test('the project or the launch screen references every iOS asset', () => {
    const references = project + readAppFile('ios/Linnet/LaunchScreen.storyboard');
    assertContainsAll(
      references,
      assetNames.map((name) => parse(name).name),
    );
  });

  for (const assetName of assetNames) {
    await test(`${assetName} lists exactly its images`, () => {
      const contents = readAppFile(`${IOS_CATALOG}/${assetName}/Contents.json`);
      assert.deepEqual(
        listMatches(contents, /[^"]+\.png/g),
        listAppPaths(`${IOS_CATALOG}/${assetName}`, /\.png$/),
      );
    });
  }

  await test('the iOS version equals the package version', () => {
    assert.deepEqual(listMatches(project, /(?<=MARKETING_VERSION = )[^;]+/g), [
      mobilePackage.version,
    ]);
  });
}
