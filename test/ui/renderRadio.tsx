import { createCore } from '@linnet/core';
import type { PlatformServices } from '@linnet/core/platform';
import { screen } from '@testing-library/react-native';
import type { FakeBillingState } from '../../dev/billing.fake';
import { createFakeStreamProbe } from '../streamProbe.fake';
import { createAppServices, pressButton, renderApp } from './renderApp';

/** Renders a fresh install on fake timers, in which no station is reachable. */
export async function renderHome(
  storeState: Partial<FakeBillingState> = {},
  overrides: Partial<PlatformServices> = {},
) {
  const fakes = await createAppServices();
  fakes.billing.store.setState(storeState);
  const core = await createCore({ ...fakes, streamProbe: createFakeStreamProbe(), ...overrides });
  await core.settings.updateSettings({ premium: fakes.billing.store.getState().premium });

  renderApp(core);
  await screen.findByText('No music yet');
  return { core, fakes };
}

export async function renderRadio(...args: Parameters<typeof renderHome>) {
  const app = await renderHome(...args);
  await pressButton(/^Radio/);
  return app;
}

/** Makes the document picker answer with one file. */
export async function setPickedFile(
  { fileStorage, documentPicker }: PlatformServices,
  name: string,
  text: string,
) {
  await fileStorage.writeFile(`picked/${name}`, Buffer.from(text));
  const file = { name, uri: fileStorage.getUri(`picked/${name}`), size: null };
  jest.spyOn(documentPicker, 'pickFiles').mockResolvedValue([file]);
}
