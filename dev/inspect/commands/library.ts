// Usage: inspect library DIRECTORY_OR_URL [--database FILE] [--fingerprint SHA256] [--search TEXT]
// A URL carries its credentials. --fingerprint trusts a self-signed certificate.
import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createCore, type Core } from '@linnet/core';
import { runWithServices } from '../../node/runWithServices';
import { openSqlJsDatabase } from '../../node/sqlJsDatabase';
import { describeLibrary, type LibraryContents } from '../describeLibrary';
import { prepareServerScan, scanLibrary, type RunScan, type ScanReport } from '../scans';

const USAGE =
  'usage: library DIRECTORY_OR_URL [--database FILE] [--fingerprint SHA256] [--search TEXT]';

function prepareDirectoryScan({ roots }: Core, directory: string): RunScan {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${directory} is not a directory`);
  return () => roots.addFolder({ bookmark: resolve(directory) });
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
