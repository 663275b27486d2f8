import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The conda-forge environment with cpp-httplib and, for `test:native`, folly and ktlint. */
export const CONDA_PREFIX =
  process.env.LINNET_CONDA_PREFIX ?? join(ROOT_DIRECTORY, '.cache', 'conda');

type BuildVariant = 'release' | 'sanitized';

export function getExecutablePath(variant: BuildVariant): string {
  return join(ROOT_DIRECTORY, '.cache', 'media-proxy', variant, 'linnet-media-proxy');
}

async function runCmake(args: string[]): Promise<void> {
  try {
    await promisify(execFile)('cmake', args, { maxBuffer: MAX_OUTPUT_BYTES });
  } catch (cause) {
    const { message, stdout = '' } = cause as Error & { stdout?: string };
    throw new Error(
      'The media proxy did not build. It needs Linux, g++, CMake, Ninja, pkg-config, cpp-httplib ' +
        'and the development packages of FFmpeg, libcurl, OpenSSL and nlohmann-json. ' +
        `See "Build on Linux" in docs/media-proxy.md.\n${message}\n${stdout}`,
      { cause },
    );
  }
}

/** Compiles the sources that changed, and resolves with the path of the Linux executable. */
export async function buildNativeProxy(variant: BuildVariant = 'release'): Promise<string> {
  const executablePath = getExecutablePath(variant);
  const buildDirectory = join(executablePath, '..');
  await runCmake([
    `-S${join(ROOT_DIRECTORY, 'packages', 'media-proxy', 'linux')}`,
    `-B${buildDirectory}`,
    '-GNinja',
    `-DLINNET_CONDA_PREFIX=${CONDA_PREFIX}`,
    `-DLINNET_SANITIZE=${variant === 'sanitized' ? 'ON' : 'OFF'}`,
  ]);
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  await runCmake(['--build', buildDirectory, '--parallel', jobCount]);
  return executablePath;
}
