import pLimit from 'p-limit';
import { runInBackground } from '../../context';
import type { SqlStatement } from '../../platform';
import { selectCopies, type LocalCopy } from '../copies/copyRepository';
import type { Transfer, TransferDependencies } from './Transfer';

export interface TransferScheduler {
  /** Runs `change` while no transfer can start, and then updates the running transfers. */
  applyChange: (change: () => Promise<void>) => Promise<void>;
  /** Updates the running transfers after an input of `selectTransfers` has changed. */
  requestUpdate: () => void;
  /**
   * Stops the transfers of the copies that match `condition`, and resolves with those copies.
   * Call it within `applyChange`.
   */
  stopCopies: (condition: SqlStatement) => Promise<LocalCopy[]>;
}

interface TransferPolicy {
  /** Resolves with the transfers that should be active now. */
  selectTransfers: () => Promise<Transfer[]>;
  runTransfer: (transfer: Transfer, signal: AbortSignal) => Promise<void>;
}

interface ActiveTransfer {
  transfer: Transfer;
  abortController: AbortController;
  completion: Promise<void>;
}

/** Keeps the active transfers equal to those that `policy` selects. */
export function createTransferScheduler(
  context: TransferDependencies,
  policy: TransferPolicy,
): TransferScheduler {
  const { appLifecycle, backgroundTasks } = context.services;
  const activeTransfers = new Map<string, ActiveTransfer>();
  const runSerially = pLimit(1);
  let isBackgroundTimeOver = false;

  function startTransfer(transfer: Transfer): void {
    const abortController = new AbortController();
    const endBackgroundTask = backgroundTasks.beginTask('download', () => {
      isBackgroundTimeOver = true;
      requestUpdate();
    });
    const completion = policy
      .runTransfer(transfer, abortController.signal)
      .finally(() => activeTransfers.delete(transfer.copyId));
    activeTransfers.set(transfer.copyId, { transfer, abortController, completion });
    // The next transfer begins its own task first, so that iOS does not suspend the app between.
    // After a rejection the copy is still queued, so an update would restart it without end.
    runInBackground(
      context,
      completion.then(() => runSerially(updateTransfers)).finally(endBackgroundTask),
    );
  }

  async function stopTransfers(copyIds: readonly string[]): Promise<void> {
    const stoppedTransfers = copyIds.flatMap((copyId) => activeTransfers.get(copyId) ?? []);
    for (const { abortController } of stoppedTransfers) abortController.abort();
    await Promise.allSettled(stoppedTransfers.map(({ completion }) => completion));
  }

  async function updateTransfers(): Promise<void> {
    // Prefetch continues, because iOS keeps an app running while it plays audio.
    const transfers = (await policy.selectTransfers()).filter(
      ({ priority }) => priority !== 'download' || !isBackgroundTimeOver,
    );
    const copyIds = transfers.map(({ copyId }) => copyId);
    await stopTransfers([...activeTransfers.keys()].filter((copyId) => !copyIds.includes(copyId)));
    for (const transfer of transfers) {
      const active = activeTransfers.get(transfer.copyId);
      if (!active) startTransfer(transfer);
      else if (active.transfer.priority !== transfer.priority) {
        active.transfer.priority = transfer.priority;
        context.servers.reorderRequests(transfer.serverId);
      }
    }
  }

  function requestUpdate(): void {
    runInBackground(context, runSerially(updateTransfers));
  }

  appLifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    isBackgroundTimeOver = false;
    requestUpdate();
  });

  return {
    requestUpdate,
    applyChange: (change) => runSerially(() => change().then(updateTransfers)),
    async stopCopies(condition) {
      await stopTransfers((await selectCopies(context.database, condition)).map(({ id }) => id));
      // A transfer can complete while it is being stopped.
      return selectCopies(context.database, condition);
    },
  };
}
