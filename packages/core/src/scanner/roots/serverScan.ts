import { createStore, type StoreApi } from 'zustand/vanilla';
import { createLinkedAbortController, waitUnlessAborted } from '../../errors';
import type { ReadonlyStore } from '../../platform';
import type { SourceLocation } from '../../sources';
import {
  createInterruptedResult,
  INITIAL_SCAN_PROGRESS,
  type ScanOptions,
  type ScanProgress,
  type ScanResult,
  type ScanWaitReason,
} from '../jobs/ScanResult';
import type { RootDependencies } from './rootScans';

/** A longer outage ends the pass, which would otherwise block the server's other jobs. */
const MAX_PASS_WAIT_MS = 30_000;

interface ServerScanOptions extends ScanOptions {
  signal: AbortSignal;
  /** Holds whether the scan may use mobile data. */
  approvalStore: ReadonlyStore<boolean>;
}

type WaitStore = StoreApi<ScanWaitReason | null>;

function getWaitReason(
  { network, servers }: RootDependencies,
  serverId: string,
  allowsMobileData: boolean,
): ScanWaitReason | null {
  const { isConnected, isCellular } = network.getState();
  if (!isConnected) return 'network';
  if (isCellular && !allowsMobileData) return 'wifi';
  const server = servers.store.getState().servers.find(({ id }) => id === serverId);
  return server?.status === 'ok' ? null : 'server';
}

async function waitForWifiOrApproval(waitStore: WaitStore, signal: AbortSignal): Promise<void> {
  if (waitStore.getState() !== 'wifi') return;
  let unsubscribe = (): void => undefined;
  const change = new Promise((resolve) => (unsubscribe = waitStore.subscribe(resolve)));
  await waitUnlessAborted(change, signal).finally(unsubscribe);
}

/** Scans until the end, or until a wait cancels it. Requests outlast a short outage by themselves. */
async function runPass(
  { scanner, servers }: RootDependencies,
  directory: SourceLocation & { sourceId: string },
  waitStore: WaitStore,
  options: ScanOptions,
): Promise<ScanResult> {
  const abortController = createLinkedAbortController(options.signal);
  const { signal } = abortController;
  let waitTimer: ReturnType<typeof setTimeout> | undefined;

  function handleWaitReason(reason: ScanWaitReason | null): void {
    clearTimeout(waitTimer);
    if (reason === 'wifi') abortController.abort();
    else if (reason !== null)
      waitTimer = setTimeout(() => abortController.abort(), MAX_PASS_WAIT_MS);
  }

  const source = servers.getSource(directory.sourceId, { priority: 'scan', signal });
  const unsubscribe = waitStore.subscribe(handleWaitReason);
  handleWaitReason(waitStore.getState());
  const result = await scanner.scanTree(source, directory, { ...options, signal });
  unsubscribe();
  clearTimeout(waitTimer);
  return result;
}

/** Repeats passes until one ends by itself. A pass reads no file that an earlier one saved. */
export async function scanServerDirectory(
  dependencies: RootDependencies,
  directory: SourceLocation & { sourceId: string },
  { approvalStore, ...options }: ServerScanOptions,
): Promise<ScanResult> {
  const { network, servers } = dependencies;
  const { signal } = options;
  const computeWaitReason = (): ScanWaitReason | null =>
    getWaitReason(dependencies, directory.sourceId, approvalStore.getState());
  const waitStore = createStore(computeWaitReason);
  const totals = { addedCount: 0, updatedCount: 0 };
  let progress = INITIAL_SCAN_PROGRESS;

  function reportProgress(changes: Partial<ScanProgress> = {}): void {
    progress = { ...progress, ...changes, waitReason: waitStore.getState() };
    options.onProgress?.(progress);
  }

  function reportPassProgress({ fileName, processedCount, totalCount }: ScanProgress): void {
    const savedCount = totals.addedCount + totals.updatedCount;
    reportProgress({
      fileName,
      processedCount: savedCount + processedCount,
      totalCount: totalCount === null ? progress.totalCount : savedCount + totalCount,
    });
  }

  async function runPasses(): Promise<ScanResult> {
    for (let isFirstPass = true; ; isFirstPass = false) {
      await waitForWifiOrApproval(waitStore, signal);
      if (!isFirstPass) await servers.waitUntilReachable(directory.sourceId, signal);
      const passOptions = { ...options, onProgress: reportPassProgress };
      const result = await runPass(dependencies, directory, waitStore, passOptions);
      totals.addedCount += result.addedCount;
      totals.updatedCount += result.updatedCount;
      if (signal.aborted || result.interruption !== 'cancelled') return result;
    }
  }

  waitStore.subscribe(() => reportProgress());
  reportProgress();
  const unsubscribeFunctions = [approvalStore, network, servers.store].map((input) =>
    input.subscribe(() => waitStore.setState(computeWaitReason(), true)),
  );
  const result = await runPasses().catch(createInterruptedResult);
  for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  return { ...result, ...totals };
}
