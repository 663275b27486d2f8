import { createStore } from 'zustand/vanilla';

import { getErrorCode, LinnetError } from '../errors';
import type { KeyValueStore, ReadonlyStore } from '../platform';

const STORAGE_KEY = 'diagnosticLog';
export const MAX_LOG_ENTRIES = 300;
const MAX_MESSAGE_LENGTH = 600;
const MAX_CAUSE_DEPTH = 4;

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  // "https://ana:secret@nas.local/"
  [/(:\/\/)\S*@/g, '$1'],
  // A station's address can carry a token in its query.
  [/(:\/\/[^\s?]*)\?\S*/g, '$1'],
  // The path of a media proxy URL starts with its access token.
  [/(127\.0\.0\.1:\d+)\/[\da-f]{32,}/gi, '$1'],
  [/\b(Basic|Bearer) [\w+/=.-]{8,}|\b(Digest) username=.*/g, '$1$2 [removed]'],
];

export interface LogEntry {
  /** An ISO 8601 time. A repeated message keeps only its latest. */
  time: string;
  message: string;
}

/** The latest failures and connection changes, kept on the phone until the user shares them. */
export interface DiagnosticLog {
  /** The oldest entry comes first. */
  store: ReadonlyStore<{ entries: LogEntry[] }>;
  /** Appends `error` and its causes to `event`, and removes credentials. Ignores a cancellation. */
  recordEvent: (event: string, error?: unknown) => void;
  clearEntries: () => void;
}

function describeCauses(error: unknown, depth = 0): string[] {
  if (error === undefined || depth > MAX_CAUSE_DEPTH) return [];
  if (!(error instanceof Error)) return [typeof error === 'string' ? error : typeof error];
  const name = error instanceof LinnetError ? error.code : error.name;
  return [`${name} (${error.message})`, ...describeCauses(error.cause, depth + 1)];
}

function buildMessage(event: string, error: unknown): string {
  const causes = describeCauses(error).join(', caused by ');
  let message = (causes === '' ? event : `${event}: ${causes}`).replace(/\s+/g, ' ');
  for (const [pattern, replacement] of REDACTIONS) message = message.replace(pattern, replacement);
  return message.slice(0, MAX_MESSAGE_LENGTH);
}

/** One line per entry, which is also the stored form. */
export function formatLogEntries(entries: readonly LogEntry[]): string {
  return entries.map(({ time, message }) => `${time} ${message}`).join('\n');
}

function parseLogEntries(text: string): LogEntry[] {
  return [...text.matchAll(/^(\S+) (.+)$/gm)].map(([, time = '', message = '']) => ({
    time,
    message,
  }));
}

export async function createDiagnosticLog(keyValueStore: KeyValueStore): Promise<DiagnosticLog> {
  const storedEntries = parseLogEntries((await keyValueStore.getItem(STORAGE_KEY)) ?? '');
  const store = createStore(() => ({ entries: storedEntries }));
  let savedState = store.getState();
  let isSaving = false;

  /** Writes a burst of entries together. A failed write has nowhere to be reported. */
  async function saveEntries(): Promise<void> {
    isSaving = true;
    while (savedState !== store.getState()) {
      savedState = store.getState();
      const text = formatLogEntries(savedState.entries);
      await Promise.allSettled([keyValueStore.setItem(STORAGE_KEY, text)]);
    }
    isSaving = false;
  }

  store.subscribe(() => {
    if (!isSaving) void saveEntries();
  });

  return {
    store,
    clearEntries: () => store.setState({ entries: [] }),

    recordEvent(event, error) {
      if (getErrorCode(error) === 'cancelled') return;
      const entry = { time: new Date().toISOString(), message: buildMessage(event, error) };
      const { entries } = store.getState();
      const isRepeated = entries.at(-1)?.message === entry.message;
      const keptEntries = isRepeated ? entries.slice(0, -1) : entries.slice(1 - MAX_LOG_ENTRIES);
      store.setState({ entries: [...keptEntries, entry] });
    },
  };
}
