/** The most urgent comes first. */
const REQUEST_PRIORITIES = ['playing', 'next', 'browsing', 'prefetch', 'download', 'scan'] as const;
export type RequestPriority = (typeof REQUEST_PRIORITIES)[number];

export interface RequestOptions {
  /** A function is read again whenever requests are ordered. */
  priority: RequestPriority | (() => RequestPriority);
  signal?: AbortSignal;
}

/**
 * One try at a request or transfer. It must settle soon after `signal` is aborted, and is called
 * again after it was preempted or failed transiently.
 */
export type RequestAttempt<Result> = (signal: AbortSignal) => Promise<Result>;

/** Stands for the connection on which the OS player streams. It starts as starved. */
export interface StreamLease {
  /** While a stream is starved, only `playing` and `browsing` requests run. */
  setStarved: (isStarved: boolean) => void;
  close: () => void;
}

export function getPriority({ priority }: RequestOptions): RequestPriority {
  return typeof priority === 'function' ? priority() : priority;
}

/** A lower rank is more urgent. */
export function getPriorityRank(options: RequestOptions): number {
  return REQUEST_PRIORITIES.indexOf(getPriority(options));
}
