import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import type { Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { SOURCE_ROOT } from '@linnet/core/sources';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { buildFlacFile } from '../builders/buildFlacFile';
import { listTracks } from '../harness/testCore';
import { createServerWithTwoAddresses } from '../harness/testServer';
import { dropAfterBytes, limitFault, replyWithStatus, type Fault } from '../webdav.fake';
import { startStoppableCore } from './startStoppableCore';

const SONG_COUNT = 300;
const RUN_COUNT = Number(process.env.LINNET_PROPERTY_RUNS ?? 1);
const RUN_TIMEOUT_MS = 120_000;
const POLL_OPTIONS = { timeout: RUN_TIMEOUT_MS, interval: 10 };
/** Lets the requests that were sent before a network change arrive. */
const NETWORK_SWITCH_MS = 100;

const FILES = Object.fromEntries(
  Array.from({ length: SONG_COUNT }, (_, index) => [
    `Album ${Math.floor(index / 10)}/${index}.flac`,
    buildFlacFile({ title: `Song ${index}` }, { audio: Buffer.alloc(4000, `${index},`) }),
  ]),
);
const EXPECTED_COPIES = Object.entries(FILES).map(([path, content]) => [
  path,
  content.toString('hex'),
]);

/** A phone whose server is at one of two addresses, while another device holds the other address. */
async function createWorld() {
  const setup = await createServerWithTwoAddresses(FILES, { scheme: 'http' });
  const { fakes, server: homeServer, awayServer } = setup;
  const leakedRequests: unknown[] = [];
  const world = {
    ...setup,
    leakedRequests,
    isAtHome: true,
    phone: await startStoppableCore(fakes),
  };
  let fault: Fault = (request, getReply) => getReply(request);

  homeServer.addFault({}, (request, getReply) => {
    if (world.isAtHome) return fault(request, getReply);
    if (request.headers.authorization) leakedRequests.push(request);
    return { status: 401, headers: { 'WWW-Authenticate': 'Basic realm="Router"' } };
  });
  awayServer.addFault({}, (request, getReply) => {
    if (world.isAtHome && request.headers.authorization) leakedRequests.push(request);
    return fault(request, getReply);
  });
  await awayServer.replaceCertificate();

  async function switchNetwork() {
    homeServer.setReachable(false);
    awayServer.setReachable(false);
    world.phone.networkMonitor.store.setState({ isConnected: true });
    await delay(NETWORK_SWITCH_MS);
    world.isAtHome = !world.isAtHome;
    await (world.isAtHome ? awayServer.replaceCertificate() : awayServer.restoreCertificate());
    homeServer.setReachable(true);
    awayServer.setReachable(true);
  }

  async function relaunchApp() {
    await world.phone.stopCore();
    world.phone = await startStoppableCore(fakes);
  }

  const faultActions = {
    reset: () => (fault = limitFault(3, dropAfterBytes(700))),
    429: () => (fault = limitFault(3, replyWithStatus(429))),
    503: () => (fault = limitFault(3, replyWithStatus(503))),
    switch: switchNetwork,
    relaunch: relaunchApp,
  };

  /** Injects each fault when `countFinished` reaches its threshold, then waits for all songs. */
  async function injectFaults(
    { kinds, thresholds },
    countFinished: (core: Core) => Promise<number>,
  ) {
    const waitForCount = (count: number) =>
      vi.waitUntil(async () => (await countFinished(world.phone.core)) >= count, POLL_OPTIONS);
    for (const [index, threshold] of thresholds
      .toSorted((first, second) => first - second)
      .entries()) {
      await waitForCount(threshold);
      await faultActions[kinds[index]]();
    }
    await waitForCount(SONG_COUNT);
  }

  return Object.assign(world, { injectFaults });
}

const FAULT_KINDS = ['reset', 'reset', 429, 503, 'switch', 'switch', 'relaunch'];
const FAULT_COUNT = { minLength: FAULT_KINDS.length, maxLength: FAULT_KINDS.length };
const faultPlan = fc.record({
  kinds: fc.shuffledSubarray(FAULT_KINDS, FAULT_COUNT),
  thresholds: fc.array(fc.integer({ min: 1, max: SONG_COUNT - 50 }), FAULT_COUNT),
});

it(
  'finishes a scan and its downloads through any faults, and leaks no credential',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MS },
  () =>
    fc.assert(
      fc.asyncProperty(faultPlan, faultPlan, async (scanFaults, downloadFaults) => {
        const world = await createWorld();
        void world.phone.core.roots.addServerDirectory(world.serverId, SOURCE_ROOT);
        await world.injectFaults(scanFaults, ({ library }) =>
          library.countTracks(DEFAULT_LIST_QUERY),
        );
        const { downloads } = world.phone.core;
        const trackIds = (await listTracks(world.phone.core)).map(({ id }) => id);
        await downloads.startDownloads(await downloads.planDownloads(trackIds));

        await world.injectFaults(
          downloadFaults,
          async (core) => (await core.downloads.getTotals()).doneCount,
        );

        const readCopy = async ({ path, localCopyPath }) => [
          path,
          await readFile(world.storage.resolvePath(localCopyPath), 'hex'),
        ];
        const copies = await Promise.all((await listTracks(world.phone.core)).map(readCopy));
        await world.phone.stopCore();
        expect(copies).toEqual(EXPECTED_COPIES);
        expect(world.leakedRequests).toEqual([]);
      }),
      { seed: 14, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
    ),
);
