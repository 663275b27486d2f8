import { createCore } from '@linnet/core/createCore';
import type { PlatformServices } from '@linnet/core/platform/PlatformServices';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { View } from 'react-native';
import { App } from '../apps/mobile/src/App';
import type { FakeBillingState } from '../dev/billing.fake';
import { createNodeServices } from '../dev/node/createNodeServices';
import { openSqlJsDatabase } from '../dev/node/sqlJsDatabase';
import { pressButton, runAndSettle } from './renderPlayer';
import { createFakeStreamProbe } from './streamProbe.fake';

const NATIVE_UI = {
  CoverImage: View,
  BlurredImage: View,
  LinearGradient: View,
  triggerHaptic: jest.fn(),
  setNativeTheme: jest.fn(),
  subscribeToBackButton: () => jest.fn(),
};

let storagePath: string;

beforeEach(async () => {
  storagePath = await mkdtemp(join(tmpdir(), 'linnet-test-'));
});

afterEach(() => rm(storagePath, { recursive: true }));

/** Renders a fresh install on fake timers, in which no station is reachable, and opens More. */
export async function renderMoreTab(
  storeState: Partial<FakeBillingState> = {},
  overrides: Partial<PlatformServices> = {},
) {
  const fakes = createNodeServices(storagePath, await openSqlJsDatabase());
  fakes.billing.store.setState(storeState);
  const core = await createCore({ ...fakes, streamProbe: createFakeStreamProbe(), ...overrides });
  await core.settings.updateSettings({ premium: fakes.billing.store.getState().premium });

  jest.useFakeTimers();
  render(<App loadCore={() => Promise.resolve(core)} nativeUi={NATIVE_UI} />);
  const moreTab = await screen.findByRole('tab', { name: 'More' });
  await runAndSettle(() => fireEvent.press(moreTab));
  return { core, fakes };
}

export async function renderRadio(...args: Parameters<typeof renderMoreTab>) {
  const app = await renderMoreTab(...args);
  await pressButton(/^Radio/);
  return app;
}
