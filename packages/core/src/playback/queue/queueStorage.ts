import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import type { SqlStatement } from '../../platform';
import type { CoreContext } from '../../context';
import { throwIfAborted } from '../../errors';
import { yieldToEventLoop } from '../../scheduling';
import type { QueueEntry, QueueState } from '../PlaybackState';
import { EMPTY_QUEUE, getCurrentEntry } from './queueNavigation';
import { planPages, type PageMap } from './queuePages';
import {
  buildCursorUpsert,
  buildPageInsert,
  DELETE_UNUSED_PAGES,
  selectQueuePage,
  type QueueCursor,
} from './queueRepository';

/** More skips than a user can make while the pages are read. */
const NEARBY_ENTRY_COUNT = 15;
/** Serializing this many pages and passing them to SQLite takes less than a frame. */
const PAGES_PER_BATCH = 2;
const ORDER_NAMES = ['entries', 'originalEntries'] as const;

type OrderName = (typeof ORDER_NAMES)[number];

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
  /** Saves in the background, and atomically. A later call supersedes one that still waits. */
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
  let snapshot = createEmptySnapshot();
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

  /** Writes new pages ahead, and then changes to them with the transaction of the cursor. */
  async function writeQueue(queue: QueueState, positionMs: number): Promise<void> {
    const pages = { ...snapshot.pages };
    const changedOrderNames = ORDER_NAMES.filter((name) => queue[name] !== snapshot.orders[name]);
    const statements: SqlStatement[] = [];
    for (const orderName of changedOrderNames) {
      await yieldToEventLoop();
      const savedPages = pages[orderName];
      pages[orderName] = planPages(queue[orderName] ?? [], savedPages);
      for (const [key, page] of pages[orderName]) {
        if (savedPages.has(key)) continue;
        if (statements.length === PAGES_PER_BATCH)
          await database.executeBatch(statements.splice(0));
        const values = orderName === 'entries' ? page : page.map((entry) => entry.entryId);
        statements.push(buildPageInsert(key, values));
      }
    }
    const cursorUpsert = buildCursorUpsert(buildCursor(queue, positionMs, pages));
    if (!shallow(cursorUpsert.parameters, savedCursorParameters)) statements.push(cursorUpsert);
    if (changedOrderNames.length > 0) statements.push(DELETE_UNUSED_PAGES);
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
