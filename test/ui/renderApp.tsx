import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Core } from '@linnet/core';
import type { PlatformServices } from '@linnet/core/platform';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../apps/mobile/src/App';
import { createCoreLoader } from '../../apps/mobile/src/stores/coreLoader';
import { closeAllOverlays, useOverlayStore } from '../../apps/mobile/src/stores/overlayStore';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { openMigratedDatabase } from '../harness/migratedDatabase';

export const NATIVE_UI = {
  CoverImage: View,
  BlurredImage: View,
  LinearGradient: View,
  OutputButton: View,
  triggerHaptic: () => undefined,
  setKeepAwake: () => undefined,
  shareText: () => Promise.resolve(),
  setNativeTheme: () => undefined,
  subscribeToBackButton: () => () => undefined,
};
/** Long enough for a query to reload and for an overlay to close. */
const SETTLE_DURATION_MS = 350;

let rootPath: string;

beforeEach(async () => {
  rootPath = await mkdtemp(join(tmpdir(), 'linnet-test-'));
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  // The `onClose` callbacks reset module state.
  closeAllOverlays();
  useOverlayStore.setState({ overlays: [] });
  // A download that the test started can still be writing.
  await rm(rootPath, { recursive: true, maxRetries: 3 });
});

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function runAndSettle(action: () => unknown) {
  await act(async () => action());
  await advanceTime(SETTLE_DURATION_MS);
  // Deferred content renders when `act` exits, and may start queries of its own.
  await advanceTime(0);
}

export function pressByRole(role: string, name: string | RegExp) {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function openTab(name: string) {
  const tab = await screen.findByRole('tab', { name });
  await runAndSettle(() => fireEvent.press(tab));
}

export function enterText(label: string, text: string) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Returns the titles of the rows with a menu on the current screen. */
export function listRowTitles(): string[] {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel).replace('Options for ', ''),
    );
}

/** Resolves a path in a directory that is deleted after the test. */
export function resolveTemporaryPath(path: string) {
  return join(rootPath, path);
}

export async function createAppServices() {
  return createNodeServices(resolveTemporaryPath('storage'), await openMigratedDatabase());
}

/** Renders the whole app, and replaces the clock with a fake one. */
export function renderApp(core: Core) {
  jest.useFakeTimers();
  render(<App loadCore={() => Promise.resolve(core)} nativeUi={NATIVE_UI} />);
}

/** Like `renderApp`, but creates the core and runs its launch tasks as the entry point does. */
export function launchApp(services: PlatformServices) {
  jest.useFakeTimers();
  render(<App loadCore={createCoreLoader(services)} nativeUi={NATIVE_UI} />);
}
