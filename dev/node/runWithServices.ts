import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SqlDatabase } from '@linnet/core/platform';
import { createNodeServices, type NodeServices } from './createNodeServices';

/** Runs `task` with the services of a fresh install, and deletes its files afterwards. */
export async function runWithServices<Result>(
  database: SqlDatabase,
  task: (services: NodeServices, storageDirectory: string) => Promise<Result>,
): Promise<Result> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'linnet-bench-'));
  const services = createNodeServices(storageDirectory, database);
  try {
    return await task(services, storageDirectory);
  } finally {
    await services.mediaProxy.close();
    await rm(storageDirectory, { recursive: true, force: true });
  }
}
