// Usage: inspect library DIRECTORY_OR_URL [--database FILE] [--fingerprint SHA256] [--search TEXT]
// A URL carries its credentials. --fingerprint trusts a self-signed certificate.
import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createCore, type Core } from '@linnet/core';
import { getErrorCode } from '@linnet/core/errors';
import type { ScanResult } from '@linnet/core/scanner';
import { SOURCE_ROOT, type ConnectionPrompts } from '@linnet/core/sources';
import { parseServerAddress } from '../../../packages/core/src/sources/webdav/servers/serverAddress';
import { runWithServices } from '../../node/runWithServices';
import { describeLibrary, type LibraryContents } from '../describeLibrary';
import { openSqlJsDatabase } from '../../node/sqlJsDatabase';

const USAGE =
  'usage: library DIRECTORY_OR_URL [--database FILE] [--fingerprint SHA256] [--search TEXT]';

interface ScanReport {
  unsupportedPaths: string[];
  scanDurationMs: number;
}

type RunScan = () => Promise<ScanResult>;

function prepareDirectoryScan({ roots }: Core, directory: string): RunScan {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${directory} is not a directory`);
  return () => roots.addFolder({ bookmark: resolve(directory) });
}

async function prepareServerScan(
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
    return () => roots.addServerDirectory(id, SOURCE_ROOT);
  } catch (cause) {
    const code = getErrorCode(cause);
    const hint = code === 'certificate_untrusted' ? '; pass it as --fingerprint to trust it' : '';
    throw new Error(`${code}: ${cause instanceof Error ? cause.message : ''}${hint}`, { cause });
  }
}

async function scanLibrary(runScan: RunScan): Promise<ScanReport> {
  const startTimeMs = performance.now();
  const { interruption, failures, unsupportedPaths } = await runScan();
  const scanDurationMs = Math.round(performance.now() - startTimeMs);
  if (interruption) throw new Error(`the scan stopped with ${interruption}`);
  for (const { path, code } of failures) console.error(`inspect: warning: ${code}: ${path}`);

  return { unsupportedPaths: unsupportedPaths.toSorted(), scanDurationMs };
}

export async function runCommand(args: string[]): Promise<LibraryContents & ScanReport> {
  const { values: options, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      database: { type: 'string' },
      fingerprint: { type: 'string' },
      search: { type: 'string' },
    },
  });
  const [target] = positionals;
  if (target === undefined || positionals.length > 1) throw new Error(USAGE);

  const database = await openSqlJsDatabase(options.database);
  return runWithServices(database, async (services) => {
    const core = await createCore(services);
    const runScan = target.includes('://')
      ? await prepareServerScan(core, target, options.fingerprint)
      : prepareDirectoryScan(core, target);
    const report = await scanLibrary(runScan);
    if (options.database) database.saveToFile(options.database);
    return { ...(await describeLibrary(core, options.search)), ...report };
  }).finally(database.close);
}
