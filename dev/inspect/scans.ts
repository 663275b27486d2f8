import type { Core } from '@linnet/core';
import { getErrorCode } from '@linnet/core/errors';
import type { ScanResult } from '@linnet/core/scanner';
import { parseServerAddress, SOURCE_ROOT, type ConnectionPrompts } from '@linnet/core/sources';

const MAX_OUTAGE_MS = 60_000;

export interface ScanReport {
  unsupportedPaths: string[];
  scanDurationMs: number;
}

export type RunScan = () => Promise<ScanResult>;

/** The app waits for an absent server indefinitely, which a command must not. */
async function scanServer(roots: Core['roots'], serverId: string): Promise<ScanResult> {
  const abortController = new AbortController();
  const { signal } = abortController;
  let waitTimer: ReturnType<typeof setTimeout> | undefined;
  const result = await roots.addServerDirectory(serverId, SOURCE_ROOT, {
    signal,
    onProgress({ waitReason }) {
      clearTimeout(waitTimer);
      if (waitReason) waitTimer = setTimeout(() => abortController.abort(), MAX_OUTAGE_MS);
    },
  });
  clearTimeout(waitTimer);
  return signal.aborted ? { ...result, interruption: 'server_unreachable' } : result;
}

export async function prepareServerScan(
  { roots, servers, settings }: Core,
  url: string,
  fingerprint = '',
): Promise<RunScan> {
  const address = parseServerAddress(url);
  if (!address) throw new Error('URL is not a valid http or https URL');
  await settings.updateSettings({ premium: true });

  const trustedFingerprint = fingerprint.replace(/[\s:]/g, '').toLowerCase();
  const prompts: ConnectionPrompts = {
    confirmCertificate: (question) => Promise.resolve(question.fingerprint === trustedFingerprint),
    confirmCleartextPassword: () => Promise.resolve(true),
  };
  // The name identifies the server on a second call, even when a redirect changed its `baseUrl`.
  const draft = { name: address.baseUrl, url, username: '', password: '' };
  const savedServer = servers.store
    .getState()
    .servers.find(({ name, baseUrl }) => [name, baseUrl].includes(address.baseUrl));
  try {
    const { id } = await (savedServer
      ? servers.editServer(savedServer.id, draft, { prompts })
      : servers.addServer(draft, { prompts }));
    return () => scanServer(roots, id);
  } catch (cause) {
    const code = getErrorCode(cause);
    const hint = code === 'certificate_untrusted' ? '; pass it as --fingerprint to trust it' : '';
    throw new Error(`${code}: ${cause instanceof Error ? cause.message : ''}${hint}`, { cause });
  }
}

export async function scanLibrary(runScan: RunScan): Promise<ScanReport> {
  const startTimeMs = performance.now();
  const { interruption, failures, unsupportedPaths } = await runScan();
  const scanDurationMs = Math.round(performance.now() - startTimeMs);
  if (interruption) throw new Error(`the scan stopped with ${interruption}`);
  for (const { path, code } of failures) console.error(`inspect: warning: ${code}: ${path}`);

  return { unsupportedPaths: unsupportedPaths.toSorted(), scanDurationMs };
}
