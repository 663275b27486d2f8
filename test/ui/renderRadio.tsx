import { createCore } from '@linnet/core';
import type { PlatformServices } from '@linnet/core/platform';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeBillingState } from '../../dev/billing.fake';
import { createFakeStreamProbe } from '../streamProbe.fake';
import { createAppServices, pressButton, renderApp, runAndSettle } from './renderApp';

/** Renders a fresh install on fake timers, in which no station is reachable, and opens More. */
export async function renderMoreTab(
  storeState: Partial<FakeBillingState> = {},
  overrides: Partial<PlatformServices> = {},
) {
  const fakes = await createAppServices();
  fakes.billing.store.setState(storeState);
  const core = await createCore({ ...fakes, streamProbe: createFakeStreamProbe(), ...overrides });
  await core.settings.updateSettings({ premium: fakes.billing.store.getState().premium });

  renderApp(core);
  const moreTab = await screen.findByRole('tab', { name: 'More' });
  await runAndSettle(() => fireEvent.press(moreTab));
  return { core, fakes };
}

export async function renderRadio(...args: Parameters<typeof renderMoreTab>) {
  const app = await renderMoreTab(...args);
  await pressButton(/^Radio/);
  return app;
}
