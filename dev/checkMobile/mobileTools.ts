import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, '.cache/check-mobile');

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Returns the command's standard output, and throws when it fails. */
export function runReactNativeCli(args: string[]): string {
  const cliPath = join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

interface BundleOptions {
  name: string;
  platform: Platform;
  /** Both paths are relative to the repository root. */
  entryPath: string;
  configPath?: string;
}

/** Bundles with the options of a release build. `modulePaths` are relative to the repository root. */
export function buildBundle({
  name,
  platform,
  entryPath,
  configPath = 'apps/mobile/metro.config.js',
}: BundleOptions): { bundlePath: string; modulePaths: string[] } {
  const bundlePath = join(OUTPUT_DIRECTORY, `${name}.${platform}.bundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--config=${join(ROOT_DIRECTORY, configPath)}`,
    `--entry-file=${join(ROOT_DIRECTORY, entryPath)}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, 'assets', platform)}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map((path) => relative(ROOT_DIRECTORY, path).replaceAll(sep, '/'));
  return { bundlePath, modulePaths };
}

/** Returns the path of the bytecode file. */
export function compileToBytecode(bundlePath: string): string {
  const directory = HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin';
  const hermescPath = join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    directory,
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}
