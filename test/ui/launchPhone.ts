// Runs core on the phone adapters, over the library fakes, with no screen mounted.
import '../libraryFakes/asyncStorage.fake';
import { installAndroidTimers } from '../libraryFakes/backgroundExecution.fake';
import { fakeDisk } from '../libraryFakes/blobUtil.fake';
import '../libraryFakes/deviceInfo.fake';
import '../libraryFakes/documentPicker.fake';
import '../libraryFakes/keychain.fake';
import { setOperatingSystem } from '../libraryFakes/nativeBridge';
import '../libraryFakes/netInfo.fake';
import '../libraryFakes/platformModules.fake';
import '../libraryFakes/sqliteStorage.fake';
import { resetNativePlayer } from '../libraryFakes/trackPlayer.fake';

import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createCore } from '@linnet/core';
import { startBackgroundSupport } from '../../apps/mobile/src/platform/background/startBackgroundSupport';
import { createBillingAdapter } from '../../apps/mobile/src/platform/billingAdapter';
import { createPhoneServices } from '../../apps/mobile/src/platform/createPhoneServices';
import { createFakeMediaProxy } from '../../dev/mediaProxy/mediaProxy.fake';
import { startControllableServer } from '../../dev/webdav/controllableServer';
import { buildFlacFile } from '../builders/buildFlacFile';

jest.mock('react-native-track-player', () => require('../libraryFakes/trackPlayer.fake'));

const POLL_INTERVAL_MS = 10;

const closeFunctions: (() => Promise<void>)[] = [];

beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  installAndroidTimers();
});

afterEach(async () => {
  await Promise.all(closeFunctions.splice(0).map((close) => close()));
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** A second call in one test is a relaunch, with the same database and files. */
export async function launchPhone(operatingSystem: 'android' | 'ios') {
  setOperatingSystem(operatingSystem);
  const player = resetNativePlayer(operatingSystem);
  const mediaProxy = createFakeMediaProxy();
  closeFunctions.push(mediaProxy.close);
  const core = await createCore({ ...createPhoneServices(createBillingAdapter()), mediaProxy });
  startBackgroundSupport(core);
  return { core, player };
}

/** Returns a picked directory with `fileCount` songs. */
export function createMusicDirectory(fileCount: number) {
  const bookmark = mkdtempSync(join(fakeDisk.cachePath, 'Music'));
  for (let number = 1; number <= fileCount; number++)
    writeFileSync(join(bookmark, `${number}.flac`), buildFlacFile({ title: `${number}` }));
  return { bookmark };
}

export async function startHttpServer(buildReply) {
  const server = await startControllableServer({ certificate: null, buildReply });
  closeFunctions.push(server.close);
  return server;
}

export async function waitUntil(isDone: () => unknown) {
  while (!(await isDone())) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
}

/** Advances in steps, so that each timer's asynchronous work can set the next timer. */
export async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    await setTimeout(1);
  }
}
