import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { joinPath } from '@linnet/core/text';
import { readFileRange } from '../node/fileOperations';
import { startControllableServer, type ControllableServer } from '../webdav/controllableServer';
import {
  createSelfSignedCertificate,
  getFingerprint,
  type ServerCertificate,
} from '../webdav/serverCertificate';
import {
  buildChallenge,
  buildWebDavReply,
  type ServedEntry,
  type ServedTree,
  type ServerAccount,
} from '../webdav/webDavResponses';
import { DEMO_MUSIC_DIRECTORY } from './demoAlbums';

const DEMO_ACCOUNT: ServerAccount = {
  realm: 'Linnet demo',
  username: 'demo',
  password: 'songbird',
};

interface DemoWebDavOptions {
  rootDirectory?: string;
  port?: number;
  /** Keeps the certificate between runs. */
  stateDirectory?: string;
}

export interface ServerLogin {
  url: string;
  username: string;
  password: string;
}

export interface DemoWebDavServer extends ServerLogin, Omit<ControllableServer, 'setCertificate'> {
  /** The dev panel can only call functions. */
  getLogin: () => ServerLogin;
  getFingerprint: () => string;
  replaceCertificate: () => Promise<void>;
  /** While false, the server rejects the demo password. */
  setPasswordAccepted: (isAccepted: boolean) => void;
}

function createDirectoryTree(rootDirectory: string): ServedTree {
  function findEntry(path: string): ServedEntry | undefined {
    const stats = statSync(join(rootDirectory, path), { throwIfNoEntry: false });
    return (
      stats && {
        path,
        isDirectory: stats.isDirectory(),
        size: stats.size,
        modifiedAtMs: stats.mtimeMs,
      }
    );
  }
  return {
    findEntry,
    listDirectory: (path) =>
      readdirSync(join(rootDirectory, path)).flatMap(
        (name) => findEntry(joinPath(path, name)) ?? [],
      ),
    readRange: (path, start, end) => readFileRange(join(rootDirectory, path), start, end),
  };
}

async function createCertificate(certificatePath: string | undefined): Promise<ServerCertificate> {
  const certificate = await createSelfSignedCertificate();
  if (certificatePath) {
    await mkdir(dirname(certificatePath), { recursive: true });
    await writeFile(certificatePath, JSON.stringify(certificate));
  }
  return certificate;
}

async function loadCertificate(certificatePath: string | undefined): Promise<ServerCertificate> {
  return certificatePath && existsSync(certificatePath)
    ? (JSON.parse(await readFile(certificatePath, 'utf8')) as ServerCertificate)
    : createCertificate(certificatePath);
}

/** Serves a directory read-only over HTTPS on loopback, with a self-signed certificate. */
export async function startDemoWebDavServer({
  rootDirectory = DEMO_MUSIC_DIRECTORY,
  port,
  stateDirectory,
}: DemoWebDavOptions = {}): Promise<DemoWebDavServer> {
  const tree = createDirectoryTree(rootDirectory);
  const certificatePath = stateDirectory && join(stateDirectory, 'certificate.json');
  let certificate = await loadCertificate(certificatePath);
  let account = DEMO_ACCOUNT;
  const { setCertificate, ...server } = await startControllableServer({
    certificate,
    port,
    buildReply: async (request) =>
      buildChallenge(account, request) ?? buildWebDavReply(tree, request),
  });
  const login = {
    url: server.url,
    username: DEMO_ACCOUNT.username,
    password: DEMO_ACCOUNT.password,
  };

  return {
    ...server,
    ...login,
    getLogin: () => login,
    getFingerprint: () => getFingerprint(certificate),
    setPasswordAccepted(isAccepted) {
      account = isAccepted ? DEMO_ACCOUNT : { ...DEMO_ACCOUNT, password: 'changed' };
    },
    async replaceCertificate() {
      certificate = await createCertificate(certificatePath);
      setCertificate(certificate);
    },
  };
}
