import type { CoreContext, DataTopic } from '@linnet/core/context';
import type { Query, QueryClient } from '@tanstack/react-query';

/** A scan reports a change after every batch. Later changes wait for the end of this interval. */
const MIN_REFRESH_INTERVAL_MS = 300;
/** For a query with `meta.isCostly`, whose reloads would otherwise keep the database busy. */
const COSTLY_REFRESH_INTERVAL_MS = 3000;

function subscribeQueries(
  events: CoreContext['events'],
  queryClient: QueryClient,
  { isCostly }: { isCostly: boolean },
): () => void {
  const changedTopics = new Set<DataTopic>();
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let isRefreshing = false;

  function waitForInterval(): Promise<void> {
    const intervalMs = isCostly ? COSTLY_REFRESH_INTERVAL_MS : MIN_REFRESH_INTERVAL_MS;
    return new Promise((resolve) => (throttleTimer = setTimeout(resolve, intervalMs)));
  }

  async function reloadQueries(topics: ReadonlySet<DataTopic>): Promise<void> {
    const predicate = (query: Query): boolean => {
      if (Boolean(query.meta?.isCostly) !== isCostly) return false;
      const queryTopics = query.meta?.topics as DataTopic[] | undefined;
      return queryTopics?.some((topic) => topics.has(topic)) ?? false;
    };
    // Invalidation alone would keep the result of a first load that began before the change.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  /** A reload that outlasts the interval is awaited, or a scan would cancel it again and again. */
  async function refreshQueries(): Promise<void> {
    isRefreshing = true;
    while (changedTopics.size > 0) {
      const topics = new Set(changedTopics);
      changedTopics.clear();
      await Promise.all([reloadQueries(topics), waitForInterval()]);
    }
    isRefreshing = false;
  }

  const unsubscribe = events.on('dataChanged', (topic) => {
    changedTopics.add(topic);
    if (!isRefreshing) void refreshQueries();
  });
  return () => {
    unsubscribe();
    changedTopics.clear();
    clearTimeout(throttleTimer);
  };
}

/** Reloads the queries of each topic that changes, and returns a function that unsubscribes. */
export function subscribeToDataChanges(
  events: CoreContext['events'],
  queryClient: QueryClient,
): () => void {
  const unsubscribeCheap = subscribeQueries(events, queryClient, { isCostly: false });
  const unsubscribeCostly = subscribeQueries(events, queryClient, { isCostly: true });
  return () => {
    unsubscribeCheap();
    unsubscribeCostly();
  };
}
