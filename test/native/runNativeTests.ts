// Usage: npm run test:native [-- VITEST_ARGUMENT...]
// With arguments, only the build and the selected tests run.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { buildNativeProxy, CONDA_PREFIX } from '../../dev/mediaProxy/buildNativeProxy';

const PACKAGE_DIRECTORY = 'packages/media-proxy';
const CODEGEN_DIRECTORY = '.cache/media-proxy/codegen';
const REACT_COMMON_DIRECTORY = 'node_modules/react-native/ReactCommon';

function runProgram(program: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  execFileSync(program, args, { stdio: 'inherit', env: { ...process.env, ...env } });
}

function listSourceFiles(...patterns: string[]) {
  const args = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...patterns];
  return execFileSync('git', args, { encoding: 'utf8' }).split('\0').filter(existsSync);
}

function checkClangFormat() {
  runProgram('clang-format', ['--dry-run', '--Werror', ...listSourceFiles('*.h', '*.cpp', '*.mm')]);
}

function checkKotlin() {
  runProgram('ktlint', ['--relative', ...listSourceFiles('*.kt', '*.kts')], {
    CONDA_PREFIX,
    PATH: [join(CONDA_PREFIX, 'bin'), process.env.PATH].join(delimiter),
  });
}

function checkXml() {
  const plistPaths = listSourceFiles('*.plist', '*.xcprivacy');
  runProgram('xmllint', [
    '--noout',
    ...plistPaths,
    ...listSourceFiles('*.xml', '*.storyboard', '*.xcscheme'),
  ]);
  // A well-formed plist can still have a key without a value.
  const script = 'import plistlib, sys; plistlib.load(open(sys.argv[1], "rb"))';
  for (const path of plistPaths) runProgram('python3', ['-c', script, path]);
}

/** Both phones use Clang and libc++, and Android's build treats a warning as an error. */
function compileWithClang() {
  runProgram('clang++-16', [
    ...['-std=c++20', '-stdlib=libc++', '-fsyntax-only', '-Wall', '-Werror'],
    ...['-idirafter', join(CONDA_PREFIX, 'include'), '-I', join(PACKAGE_DIRECTORY, 'cpp')],
    ...listSourceFiles(`${PACKAGE_DIRECTORY}/cpp/*.cpp`),
  ]);
}

function compileTurboModule() {
  runProgram('npx', [
    ...['--workspace', 'apps/mobile', 'react-native', 'codegen'],
    ...['--platform', 'android', '--source', 'library'],
    ...['--path', resolve(PACKAGE_DIRECTORY), '--outputPath', resolve(CODEGEN_DIRECTORY)],
  ]);
  const includeDirectories = [
    join(
      CODEGEN_DIRECTORY,
      'android/app/build/generated/source/codegen/jni',
      'react/renderer/components/LinnetMediaProxySpec',
    ),
    ...['.', 'jsi', 'callinvoker', 'react/nativemodule/core'].map((path) =>
      join(REACT_COMMON_DIRECTORY, path),
    ),
  ];
  runProgram('c++', [
    ...['-std=c++20', '-fsyntax-only', '-Wall', '-Werror', '-DGLOG_USE_GLOG_EXPORT'],
    ...includeDirectories.flatMap((directory) => ['-isystem', directory]),
    ...['-idirafter', join(CONDA_PREFIX, 'include'), '-I', join(PACKAGE_DIRECTORY, 'cpp')],
    join(PACKAGE_DIRECTORY, 'turbomodule/MediaProxyModule.cpp'),
  ]);
}

async function runStep(title: string, run: () => unknown) {
  console.log(`\n# ${title}`);
  try {
    await run();
    return true;
  } catch (error) {
    console.error(`${title} failed: ${(error as Error).message}`);
    process.exitCode = 1;
    return false;
  }
}

const vitestArguments = process.argv.slice(2);
if (vitestArguments.length === 0) {
  await runStep('clang-format', checkClangFormat);
  await runStep('ktlint', checkKotlin);
  await runStep('XML and plists', checkXml);
  await runStep('Compilation with Clang and libc++', compileWithClang);
  await runStep('TurboModule compilation', compileTurboModule);
}
if (await runStep('Build with ASan and UBSan', () => buildNativeProxy('sanitized'))) {
  await runStep('Tests', () =>
    runProgram('npx', ['vitest', 'run', '--project', 'native', ...vitestArguments]),
  );
}
