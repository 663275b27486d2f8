import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import mobilePackage from '../../apps/mobile/package.json';
import modulesPackage from '../../packages/platform-modules/package.json';
import { OUTPUT_DIRECTORY, PLATFORMS, ROOT_DIRECTORY, runReactNativeCli } from './mobileTools';

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<string, object | null> }>>;
}

const MODULES_DIRECTORY = join(ROOT_DIRECTORY, 'packages/platform-modules');
const CODEGEN_DIRECTORY = join(OUTPUT_DIRECTORY, 'codegen');
const KOTLIN_TYPES: Partial<Record<string, string>> = { boolean: 'Boolean', double: 'Double' };

function isNativeLibrary(packageName: string): boolean {
  const directory = join(ROOT_DIRECTORY, 'node_modules', packageName);
  if (packageName === 'react-native' || !existsSync(directory)) return false;
  return readdirSync(directory).some((name) => name.endsWith('.podspec'));
}

function readNestedFile(directory: string, fileName: string): string {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const path = paths.find((candidate) => basename(candidate) === fileName);
  assert.ok(path, `${directory} contains no ${fileName}`);
  return readFileSync(join(directory, path), 'utf8');
}

/** `abstract void endTask(double taskId)` gives `override fun endTask(taskId: Double)`. */
function listKotlinSignatures(javaSpec: string): string[] {
  return Array.from(javaSpec.matchAll(/(?<=abstract void )\w+\(.*\)/g), ([signature]) => {
    const kotlinSignature = signature.replace(
      /(\w+) (\w+)/g,
      (_parameter, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
    );
    return `override fun ${kotlinSignature}`;
  });
}

function listObjectiveCSignatures(header: string, protocolName: string): string[] {
  const protocol = new RegExp(`@protocol ${protocolName} .*?@end`, 's').exec(header)?.[0] ?? '';
  return protocol.match(/^- [^;]+/gm) ?? [];
}

function assertImplemented(signatures: string[], source: string): void {
  const removeFormatting = (code: string): string => code.replace(/[\s,]/g, '');
  const unformattedSource = removeFormatting(source);
  const missingSignatures = signatures.filter(
    (signature) => !unformattedSource.includes(`${removeFormatting(signature)}{`),
  );
  assert.notEqual(signatures.length, 0);
  assert.deepEqual(missingSignatures, []);
}

export async function checkAutolinking(): Promise<void> {
  const { dependencies } = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const libraryNames = Object.keys(mobilePackage.dependencies).filter(isNativeLibrary);
  for (const platform of PLATFORMS) {
    await test(`all ${libraryNames.length} native libraries are autolinked on ${platform}`, () => {
      const unlinkedNames = libraryNames.filter((name) => !dependencies[name]?.platforms[platform]);
      assert.deepEqual(unlinkedNames, []);
    });
  }
}

/** No compiler sees the platform modules here, so their text is compared with the generated specs. */
export async function checkCodegen(): Promise<void> {
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);
  const { name: libraryName, ios } = modulesPackage.codegenConfig;

  for (const fileName of readdirSync(join(MODULES_DIRECTORY, 'src'))) {
    const moduleName = basename(fileName, '.ts').replace('Native', '');
    const specName = `Native${moduleName}Spec`;

    await test(`${moduleName}Module.kt implements ${specName}`, () => {
      const signatures = listKotlinSignatures(
        readNestedFile(CODEGEN_DIRECTORY, `${specName}.java`),
      );
      assertImplemented(signatures, readNestedFile(MODULES_DIRECTORY, `${moduleName}Module.kt`));
    });
  }

  for (const [moduleName, className] of Object.entries(ios.modulesProvider)) {
    const specName = `Native${moduleName}Spec`;

    await test(`${className}.mm implements ${specName}`, () => {
      const header = readNestedFile(CODEGEN_DIRECTORY, `${libraryName}.h`);
      const signatures = listObjectiveCSignatures(header, specName);
      assertImplemented(signatures, readNestedFile(MODULES_DIRECTORY, `${className}.mm`));
    });
  }
}
