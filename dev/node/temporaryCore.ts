import { createCore, type Core } from '@linnet/core/createCore';
import type { SqlDatabase } from '@linnet/core/platform/SqlDatabase';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeServices } from './createNodeServices';

/** Runs `task` on a core whose file storage is deleted afterwards. The caller closes `database`. */
export async function runWithTemporaryCore<Result>(
  database: SqlDatabase,
  task: (core: Core) => Promise<Result>,
): Promise<Result> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'linnet-core-'));
  const services = createNodeServices(storageDirectory, database);
  try {
    return await task(await createCore(services));
  } finally {
    await services.mediaProxy.close();
    await rm(storageDirectory, { recursive: true, force: true });
  }
}
