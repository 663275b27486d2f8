import { createCore, type Core } from '@linnet/core/createCore';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeServices } from './createNodeServices';
import { openSqlJsDatabase } from './sqlJsDatabase';

/** Runs `task` on a fresh install with premium unlocked, and deletes that install afterwards. */
export async function runWithPremiumCore<Result>(
  task: (core: Core) => Promise<Result>,
): Promise<Result> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'linnet-core-'));
  const database = await openSqlJsDatabase();
  try {
    const core = await createCore(createNodeServices(storageDirectory, database));
    await core.premium.buyPremium();
    return await task(core);
  } finally {
    database.close();
    await rm(storageDirectory, { recursive: true, force: true });
  }
}
