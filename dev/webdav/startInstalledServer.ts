import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { ServerLogin } from '../demo/demoWebDavServer';
import { findFreePort, LOOPBACK_HOST } from '../node/loopbackServer';
import { createSelfSignedCertificate, getFingerprint } from './serverCertificate';
import { SERVER_PROGRAMS } from './serverPrograms';

const ACCOUNT = { username: 'ana', password: 'pässword-7Kq' };
const POLL_INTERVAL_MS = 25;
export const WORLD_READABLE_MODE = 0o755;

interface InstalledServerOptions {
  /** Under root, Apache and nginx read it as the user "nobody". */
  rootDirectory: string;
  scheme?: 'http' | 'https';
}

interface InstalledServer extends ServerLogin {
  port: number;
  fingerprint: string;
  close: () => Promise<void>;
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function waitUntilListening(child: ChildProcess, port: number): Promise<void> {
  let errorOutput = '';
  child.stderr?.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  await once(child, 'spawn');
  while (!(await isListening(port))) {
    if (child.exitCode !== null || child.signalCode !== null)
      throw new Error(`${child.spawnfile} exited before it listened: ${errorOutput}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs a WebDAV server of this machine on a free loopback port. */
export async function startInstalledServer(
  programName: keyof typeof SERVER_PROGRAMS,
  { rootDirectory, scheme = 'https' }: InstalledServerOptions,
): Promise<InstalledServer> {
  const stateDirectory = await mkdtemp(join(tmpdir(), `linnet-${programName}-`));
  await chmod(stateDirectory, WORLD_READABLE_MODE);
  const certificate = await createSelfSignedCertificate();
  const port = await findFreePort();
  const program = SERVER_PROGRAMS[programName]({
    ...ACCOUNT,
    rootDirectory,
    stateDirectory,
    port,
    host: LOOPBACK_HOST,
    isHttps: scheme === 'https',
  });
  const files = {
    ...program.files,
    'certificate.pem': certificate.cert,
    'key.pem': certificate.key,
  };
  for (const [name, content] of Object.entries(files))
    await writeFile(join(stateDirectory, name), content);

  const [executable, ...args] = program.command;
  // Apache stops by signalling its whole process group, so each server gets a group of its own.
  const child = spawn(executable, args, { detached: true, stdio: ['ignore', 'ignore', 'pipe'] });
  const stopProgram = (): boolean => child.kill();
  process.once('exit', stopProgram);
  await waitUntilListening(child, port);

  return {
    ...ACCOUNT,
    port,
    url: `${scheme}://${LOOPBACK_HOST}:${port}/dav/`,
    fingerprint: getFingerprint(certificate),
    async close() {
      process.off('exit', stopProgram);
      if (stopProgram()) await once(child, 'exit');
      await rm(stateDirectory, { recursive: true, force: true });
    },
  };
}
