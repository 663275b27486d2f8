import { createCore, type Core } from '@linnet/core';
import { runWithServices } from './runWithServices';
import { openSqlJsDatabase } from './sqlJsDatabase';

/** Runs `task` on a fresh install with premium unlocked, and deletes that install afterwards. */
export async function runWithPremiumCore<Result>(
  task: (core: Core) => Promise<Result>,
): Promise<Result> {
  const database = await openSqlJsDatabase();
  return runWithServices(database, async (services) => {
    const core = await createCore(services);
    await core.premium.buyPremium();
    return task(core);
  }).finally(database.close);
}
