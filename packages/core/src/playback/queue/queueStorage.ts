import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import type { SqlStatement } from '../../platform';
import type { CoreContext } from '../../context';
import { throwIfAborted } from '../../errors';
import type { QueueEntry, QueueState } from '../PlaybackState';
import { EMPTY_QUEUE, getCurrentEntry } from './queueNavigation';
import { buildPageChanges, type OrderName, type PageMap } from './queuePages';
import {
  buildCursorUpsert,
  DELETE_ALL_PAGES,
  selectQueuePage,
  type QueueCursor,
} from './queueRepository';

/** More skips than a user can make while the pages are read. */
const NEARBY_ENTRY_COUNT = 15;
const ORDER_NAMES: OrderName[] = ['entries', 'originalEntries'];

export type QueueOrders = Pick<QueueState, OrderName>;

interface SavedOrders {
  orders: QueueOrders;
  lastEntryId: number;
}

/** What the `queuePages` table holds. */
interface Snapshot {
  orders: QueueOrders;
  pages: Record<OrderName, PageMap>;
}

export interface QueueStorage {
  /** The orders contain the very objects of `cursor.nearbyEntries`. */
  readOrders: (cursor: QueueCursor, signal: AbortSignal) => Promise<SavedOrders>;
  /** Saves in the background, in one transaction. A later call supersedes one that still waits. */
  saveQueue: (queue: QueueState, positionMs: number) => void;
}

function createEmptySnapshot(): Snapshot {
  return { orders: EMPTY_QUEUE, pages: { entries: new Map(), originalEntries: new Map() } };
}

function buildCursor(queue: QueueState, positionMs: number, pages: Snapshot['pages']): QueueCursor {
  const { entries, currentIndex, contextTitle, hasEnded } = queue;
  return {
    positionMs,
    contextTitle,
    hasEnded,
    entryId: getCurrentEntry(queue)?.entryId ?? 0,
    nearbyEntries: entries.slice(
      Math.max(0, currentIndex - NEARBY_ENTRY_COUNT),
      currentIndex + NEARBY_ENTRY_COUNT + 1,
    ),
    pageKeys: [...pages.entries.keys()],
    originalPageKeys: [...pages.originalEntries.keys()],
  };
}

export function createQueueStorage({ database, events }: CoreContext): QueueStorage {
  const runSerially = pLimit(1);
  /** Null until the table has been read or written. */
  let snapshot: Snapshot | null = null;
  let savedCursorParameters: SqlStatement['parameters'];
  let hasLastSaveFailed = false;

  async function readOrders(cursor: QueueCursor, signal: AbortSignal): Promise<SavedOrders> {
    const { pages } = createEmptySnapshot();
    const entriesById = new Map(cursor.nearbyEntries.map((entry) => [entry.entryId, entry]));
    const entries: QueueEntry[] = [];
    const originalEntries: QueueEntry[] = [];
    let lastEntryId = 0;
    for (const key of cursor.pageKeys) {
      const storedPage = await selectQueuePage<QueueEntry>(database, key);
      throwIfAborted(signal);
      const page = storedPage.map((entry) => entriesById.get(entry.entryId) ?? entry);
      page.forEach((entry) => entriesById.set(entry.entryId, entry));
      lastEntryId = Math.max(lastEntryId, ...page.map((entry) => entry.entryId));
      entries.push(...page);
      pages.entries.set(key, page);
    }
    for (const key of cursor.originalPageKeys) {
      const entryIds = await selectQueuePage<number>(database, key);
      throwIfAborted(signal);
      const page = entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
      originalEntries.push(...page);
      pages.originalEntries.set(key, page);
    }
    const orders = {
      entries,
      originalEntries: originalEntries.length > 0 ? originalEntries : null,
    };
    snapshot = { orders, pages };
    savedCursorParameters = buildCursorUpsert(cursor).parameters;
    return { orders, lastEntryId };
  }

  async function writeQueue(queue: QueueState, positionMs: number): Promise<void> {
    const statements = snapshot ? [] : [DELETE_ALL_PAGES];
    const saved = snapshot ?? createEmptySnapshot();
    const pages = { ...saved.pages };
    for (const orderName of ORDER_NAMES.filter((name) => queue[name] !== saved.orders[name])) {
      const changes = await buildPageChanges(orderName, queue[orderName] ?? [], pages[orderName]);
      pages[orderName] = changes.pages;
      statements.push(...changes.statements);
    }
    const cursorUpsert = buildCursorUpsert(buildCursor(queue, positionMs, pages));
    if (!shallow(cursorUpsert.parameters, savedCursorParameters)) statements.push(cursorUpsert);
    await database.executeBatch(statements);
    savedCursorParameters = cursorUpsert.parameters;
    snapshot = { orders: queue, pages };
    hasLastSaveFailed = false;
  }

  function saveQueue(queue: QueueState, positionMs: number): void {
    runSerially.clearQueue();
    runSerially(writeQueue, queue, positionMs).catch((error: unknown) => {
      if (!hasLastSaveFailed) events.emit('backgroundFailure', error);
      hasLastSaveFailed = true;
    });
  }

  return { readOrders, saveQueue };
}
