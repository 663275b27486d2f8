import { splitIntoChunks } from '../../database';
import { throwIfAborted } from '../../errors';
import type { SqlDatabase } from '../../platform';
import { yieldToEventLoop } from '../../scheduling';
import type { QueueEntry } from '../PlaybackState';
import { assignPositions } from './assignPositions';
import { EMPTY_QUEUE, QUEUE_PAGE_SIZE, type Queue } from './Queue';
import {
  deleteQueue,
  deleteQueueRows,
  selectQueueRows,
  upsertQueueRows,
  type QueueOrderColumn,
  type QueueRow,
} from './queueRepository';

const ENTRIES_PER_STEP = 10_000;

type QueueOrders = Pick<Queue, 'entries' | 'originalEntries'>;

/** What the `queueEntries` table holds. */
interface Snapshot {
  orders: QueueOrders;
  positions: Map<QueueEntry, number>;
  originalPositions: Map<QueueEntry, number>;
}

export interface QueueStorage {
  readEntries: (isShuffled: boolean, signal: AbortSignal) => Promise<QueueOrders>;
  /** Writes only the rows that changed. Calls must not overlap. */
  writeEntries: (orders: QueueOrders) => Promise<void>;
}

function createSnapshot(): Snapshot {
  return { orders: EMPTY_QUEUE, positions: new Map(), originalPositions: new Map() };
}

/** Building a set of 50,000 entries in one step would block for several frames. */
async function buildEntrySet(entries: readonly QueueEntry[]): Promise<Set<QueueEntry>> {
  const entrySet = new Set<QueueEntry>();
  for (const slice of splitIntoChunks(entries, ENTRIES_PER_STEP)) {
    for (const entry of slice) entrySet.add(entry);
    await yieldToEventLoop();
  }
  return entrySet;
}

export function createQueueStorage(database: SqlDatabase): QueueStorage {
  /** Null while the table's content is unknown: before it is read, and after a failed write. */
  let savedSnapshot: Snapshot | null = null;

  async function readRows(
    orderColumn: QueueOrderColumn,
    signal: AbortSignal,
    onRow: (row: QueueRow) => void,
  ): Promise<void> {
    let rows: QueueRow[] = [];
    do {
      rows = await selectQueueRows(database, orderColumn, {
        afterRow: rows.at(-1),
        limit: QUEUE_PAGE_SIZE,
      });
      throwIfAborted(signal);
      rows.forEach(onRow);
    } while (rows.length === QUEUE_PAGE_SIZE);
  }

  async function readEntries(isShuffled: boolean, signal: AbortSignal): Promise<QueueOrders> {
    const snapshot = createSnapshot();
    const entriesById = new Map<number, QueueEntry>();
    await readRows('position', signal, (row) => {
      const entry = { entryId: row.entryId, itemType: row.itemType, itemId: row.itemId };
      entriesById.set(entry.entryId, entry);
      snapshot.positions.set(entry, row.position);
      snapshot.originalPositions.set(entry, row.originalPosition);
    });
    const originalEntries: QueueEntry[] | null = isShuffled ? [] : null;
    if (originalEntries) {
      await readRows('originalPosition', signal, ({ entryId }) => {
        const entry = entriesById.get(entryId);
        if (entry) originalEntries.push(entry);
      });
    }
    savedSnapshot = {
      ...snapshot,
      orders: { entries: [...entriesById.values()], originalEntries },
    };
    return savedSnapshot.orders;
  }

  /** Deletes the rows that are not among `entries`, and returns the snapshot of the others. */
  async function deleteOtherRows(
    snapshot: Snapshot,
    entries: readonly QueueEntry[],
  ): Promise<Snapshot> {
    if (!entries.some((entry) => snapshot.positions.has(entry))) {
      await deleteQueue(database);
      return createSnapshot();
    }
    const keptEntries = await buildEntrySet(entries);
    const removedEntries = snapshot.orders.entries.filter((entry) => !keptEntries.has(entry));
    for (const page of splitIntoChunks(removedEntries)) {
      await deleteQueueRows(
        database,
        page.map((entry) => entry.entryId),
      );
      for (const entry of page) {
        snapshot.positions.delete(entry);
        snapshot.originalPositions.delete(entry);
      }
    }
    return snapshot;
  }

  async function writeEntries(orders: QueueOrders): Promise<void> {
    const { entries, originalEntries } = orders;
    if (savedSnapshot?.orders.entries === entries) return;
    const previousSnapshot = savedSnapshot ?? createSnapshot();
    savedSnapshot = null;

    await yieldToEventLoop();
    const { positions, originalPositions } = await deleteOtherRows(previousSnapshot, entries);
    await yieldToEventLoop();
    const movedEntries = assignPositions(entries, positions);
    await yieldToEventLoop();
    const movedOriginalEntries = assignPositions(originalEntries ?? entries, originalPositions);
    await yieldToEventLoop();
    const changedEntries = [...(await buildEntrySet(movedEntries.concat(movedOriginalEntries)))];
    for (const page of splitIntoChunks(changedEntries, QUEUE_PAGE_SIZE)) {
      const rows = page.map((entry) => ({
        position: positions.get(entry) ?? 0,
        originalPosition: originalPositions.get(entry) ?? 0,
        ...entry,
      }));
      await upsertQueueRows(database, rows);
    }
    savedSnapshot = { orders, positions, originalPositions };
  }

  return { readEntries, writeEntries };
}
