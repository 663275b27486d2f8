import type { Core } from '@linnet/core/createCore';
import { openSqlJsDatabase } from './sqlJsDatabase';
import { runWithTemporaryCore } from './temporaryCore';

/** Runs `task` on a fresh install with premium unlocked, and deletes that install afterwards. */
export async function runWithPremiumCore<Result>(
  task: (core: Core) => Promise<Result>,
): Promise<Result> {
  const database = await openSqlJsDatabase();
  return runWithTemporaryCore(database, async (core) => {
    await core.premium.buyPremium();
    return task(core);
  }).finally(database.close);
}
