import { EventEmitter, once } from 'node:events';
import type { ErrorCode } from '@linnet/core/errors';
import { encode } from '@msgpack/msgpack';
import type { Page } from 'playwright-core';

// `callName` is a device service and one of its functions, such as "database/query".

/** Lets `passedCount` calls through, and stalls the rest until the returned function is called. */
export async function stallServiceCalls(
  page: Page,
  callName: string,
  passedCount = 0,
): Promise<() => void> {
  const events = new EventEmitter();
  const resumption = once(events, 'resume');
  let callCount = 0;
  await page.route(`**/services/${callName}`, async (route) => {
    if (++callCount > passedCount) await resumption;
    await route.fallback();
  });
  return () => events.emit('resume');
}

/** Rejects calls with `code` until the returned function is called. */
export async function failServiceCalls(
  page: Page,
  callName: string,
  code: ErrorCode,
): Promise<() => Promise<void>> {
  const urlPattern = `**/services/${callName}`;
  const body = Buffer.from(
    encode({ error: { code, message: `simulated failure of ${callName}` } }),
  );
  await page.route(urlPattern, (route) => route.fulfill({ body }));
  return () => page.unroute(urlPattern);
}
