import type { Page } from 'playwright-core';
import type { ServerLogin } from '../demo/demoWebDavServer';
import { openFromHome } from './phoneActions';

interface ConnectOptions {
  name?: string;
  /** The directories to add to the library. '' is the whole server. */
  scanPaths?: string[];
}

/** Adds and trusts a server without the form, and resolves with its id. The phone needs premium. */
export function connectToServer(
  page: Page,
  { url, username, password }: ServerLogin,
  { name = 'Home NAS', scanPaths = [] }: ConnectOptions = {},
): Promise<string> {
  return page.evaluate(
    async ({ draft, paths }) => {
      const { roots, servers } = await window.linnet.loadCore();
      // tsx wraps a named arrow function in a helper that the page lacks, so these are methods.
      const prompts = {
        confirmCertificate() {
          return Promise.resolve(true);
        },
        confirmCleartextPassword() {
          return Promise.resolve(true);
        },
      };
      const { id } = await servers.addServer(draft, { prompts });
      for (const path of paths) await roots.addServerDirectory(id, { path, documentId: null });
      return id;
    },
    { draft: { name, url, username, password }, paths: scanPaths },
  );
}

export async function openServers(page: Page): Promise<void> {
  await openFromHome(page, 'Servers');
}

export async function fillServerForm(
  page: Page,
  { url, username, password }: ServerLogin,
): Promise<void> {
  const values = {
    Name: 'Home NAS',
    'WebDAV address': url,
    Username: username,
    Password: password,
  };
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value);
}
