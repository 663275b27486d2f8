import { createCore } from '@linnet/core';
import { SOURCE_ROOT } from '@linnet/core/sources';
import { fireEvent, screen } from '@testing-library/react-native';
import { openScreen } from '../../apps/mobile/src/navigation/openScreen';
import { startControllableServer } from '../../dev/webdav/controllableServer';
import { buildChallenge, buildWebDavReply } from '../../dev/webdav/webDavResponses';
import { createMemoryTree } from '../memoryTree.fake';
import { advanceTime, createAppServices, renderApp, runAndSettle } from './renderApp';

/** In fake time, which passes quickly while the screen waits for the real server. */
export const SERVER_WAIT = { timeout: 20_000 };

const acceptPrompt = () => Promise.resolve(true);
const PROMPTS = {
  confirmCertificate: acceptPrompt,
  confirmCleartextPassword: acceptPrompt,
  confirmSavedPassword: acceptPrompt,
  confirmMissingFiles: acceptPrompt,
};

const closeFunctions: (() => unknown)[] = [];

afterEach(() => Promise.all(closeFunctions.splice(0).map((close) => close())));

async function startServer(files: Record<string, Uint8Array>) {
  const { tree, writeFile, deletePath } = createMemoryTree();
  for (const [path, content] of Object.entries(files)) writeFile(path, content);
  const account = { realm: 'Test NAS', username: 'ana', password: 'first' };
  const server = await startControllableServer({
    certificate: null,
    buildReply: async (request) =>
      buildChallenge(account, request) ?? buildWebDavReply(tree, request),
  });
  return { ...server, account, deletePath };
}

/** Creates a premium core with the server "Test NAS", which serves `files` on loopback. */
export async function createServerApp(files: Record<string, Uint8Array>) {
  const server = await startServer(files);
  const fakes = await createAppServices();
  const core = await createCore(fakes);
  // Offline, the core does not probe the closed server.
  closeFunctions.push(
    () => fakes.networkMonitor.store.setState({ isConnected: false }),
    fakes.mediaProxy.close,
    server.close,
  );
  await core.settings.updateSettings(await fakes.billing.buy());
  const { username, password } = server.account;
  const draft = { name: 'Test NAS', url: server.url, username, password };
  const { id: serverId } = await core.servers.addServer(draft, { prompts: PROMPTS });

  return {
    core,
    fakes,
    server,
    serverId,
    scanServer: () => core.roots.addServerDirectory(serverId, SOURCE_ROOT),
    /** Renders the app on fake timers, and opens a screen. */
    async renderScreen(...route: Parameters<typeof openScreen>) {
      renderApp(core);
      await advanceTime(0);
      await screen.findByRole('tab', { name: 'Home' });
      await runAndSettle(() => openScreen(...route));
    },
  };
}

/** Presses each button once it appears. Of several with one name, the last is the topmost. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name }, SERVER_WAIT);
    await runAndSettle(() => fireEvent.press(buttons.at(-1)));
  }
}
