import type { Page } from 'playwright-core';

import { startDemoWebDavServer, type DemoWebDavServer } from '../demo/demoWebDavServer';
import type { ScenarioTools } from './Scenario';

export interface ServerScene {
  page: Page;
  server: DemoWebDavServer;
  capture: (name: string) => Promise<void>;
}

export async function runWithServer(
  { openPhone, captureScreen }: ScenarioTools,
  runScene: (scene: ServerScene) => Promise<void>,
  rootDirectory?: string,
): Promise<void> {
  const server = await startDemoWebDavServer({ rootDirectory });
  try {
    const { page } = await openPhone({ isPremium: true });
    await runScene({ page, server, capture: (name) => captureScreen({ page }, `servers-${name}`) });
  } finally {
    await server.close();
  }
}
