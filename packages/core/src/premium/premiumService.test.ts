import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestCore, type TestCoreOptions } from '../../../../test/harness/testCore';
import { getErrorCode } from '../errors';

async function createTestPremium(options?: TestCoreOptions) {
  const { core, fakes, relaunchCore } = await createTestCore(options);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  return {
    core,
    fakes,
    relaunchCore,
    premium: core.premium,
    configureStore: fakes.billing.store.setState,
    isUnlocked: () => core.settings.store.getState().premium,
    async enterForeground() {
      fakes.appLifecycle.setForeground(true);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

afterEach(() => {
  vi.useRealTimers();
});

describe('the launch check', () => {
  it('unlocks premium that the account already owns', async () => {
    const { premium, configureStore, isUnlocked } = await createTestPremium();
    configureStore({ premium: true });

    await premium.startEntitlementChecks();

    expect(isUnlocked()).toBe(true);
  });

  it('records when the store answered', async () => {
    const { core, premium } = await createTestPremium();
    vi.setSystemTime('2026-03-01T08:00:00.000Z');

    await premium.startEntitlementChecks();

    expect(core.settings.store.getState().premiumCheckedAt).toBe('2026-03-01T08:00:00.000Z');
  });

  it('locks premium after a refund', async () => {
    const { premium, configureStore, isUnlocked } = await createTestPremium({ isPremium: true });
    configureStore({ premium: false });

    await premium.startEntitlementChecks();

    expect(isUnlocked()).toBe(false);
  });

  it('rejects with a failure that is not an unavailable store', async () => {
    const { premium, fakes } = await createTestPremium();
    vi.spyOn(fakes.billing, 'getEntitlement').mockRejectedValue(new TypeError('simulated'));

    await expect(premium.startEntitlementChecks()).rejects.toThrow(TypeError);
  });

  it('keeps the stored value across a relaunch when the store is offline', async () => {
    const { core, fakes, relaunchCore } = await createTestCore();
    await core.premium.buyPremium();
    fakes.billing.store.setState({ premium: false, isOffline: true });

    const relaunchedCore = await relaunchCore();

    expect(relaunchedCore.settings.store.getState().premium).toBe(true);
  });

  it.each([
    { delayMs: 9999, expected: false },
    { delayMs: 10_001, expected: true },
  ])(
    'leaves premium $expected when a refund arrives after $delayMs ms',
    async ({ delayMs, expected }) => {
      const { premium, configureStore, isUnlocked } = await createTestPremium({ isPremium: true });
      configureStore({ premium: false, delayMs });

      await Promise.all([premium.startEntitlementChecks(), vi.advanceTimersByTimeAsync(delayMs)]);

      expect(isUnlocked()).toBe(expected);
    },
  );
});

describe('the foreground check', () => {
  it('locks premium after a refund', async () => {
    const { premium, configureStore, enterForeground, isUnlocked } = await createTestPremium({
      isPremium: true,
    });
    await premium.startEntitlementChecks();
    configureStore({ premium: false });

    await enterForeground();

    expect(isUnlocked()).toBe(false);
  });

  it('reports no failure when the store is offline', async () => {
    const { core, premium, configureStore, enterForeground } = await createTestPremium();
    const onFailure = vi.fn();
    core.events.on('backgroundFailure', onFailure);
    configureStore({ isOffline: true });
    await premium.startEntitlementChecks();

    await enterForeground();

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('is not undone by the late response of an earlier check', async () => {
    const { premium, configureStore, enterForeground, isUnlocked } = await createTestPremium();
    configureStore({ delayMs: 5000 });
    const launchCheck = premium.startEntitlementChecks();
    configureStore({ premium: true, delayMs: 0 });

    await enterForeground();
    await Promise.all([launchCheck, vi.advanceTimersByTimeAsync(5000)]);

    expect(isUnlocked()).toBe(true);
  });
});

describe('getPrice', () => {
  it('resolves with the price of the store', async () => {
    const { premium } = await createTestPremium();

    expect(await premium.getPrice()).toBe('$9.99');
  });

  it('rejects after 10 s without a response', async () => {
    const { premium, configureStore } = await createTestPremium();
    configureStore({ delayMs: 60_000 });

    const errorCode = premium.getPrice().catch(getErrorCode);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await errorCode).toBe('store_unavailable');
  });
});

describe('buyPremium', () => {
  it('unlocks premium', async () => {
    const { premium, isUnlocked } = await createTestPremium();

    await premium.buyPremium();

    expect(isUnlocked()).toBe(true);
  });

  it.each([
    [{ nextPurchaseOutcome: 'cancelled' }, 'purchase_cancelled'],
    [{ nextPurchaseOutcome: 'refused' }, 'purchase_refused'],
    [{ nextPurchaseOutcome: 'pending' }, 'purchase_pending'],
    [{ isOffline: true }, 'store_unavailable'],
  ] as const)('leaves premium locked for %o, and rejects with %s', async (storeState, code) => {
    const { premium, configureStore, isUnlocked } = await createTestPremium();
    configureStore(storeState);

    await expect(premium.buyPremium()).rejects.toMatchObject({ code });

    expect(isUnlocked()).toBe(false);
  });

  it('treats a result without the entitlement as a refusal', async () => {
    const { premium, fakes } = await createTestPremium();
    fakes.billing.buy = async () => ({ premium: false });

    await expect(premium.buyPremium()).rejects.toMatchObject({ code: 'purchase_refused' });
  });

  it('is not undone by a check that started while the payment sheet was open', async () => {
    const { premium, configureStore, enterForeground, isUnlocked } = await createTestPremium();
    await premium.startEntitlementChecks();
    configureStore({ delayMs: 2000 });
    const purchase = premium.buyPremium();
    await vi.advanceTimersByTimeAsync(1000);

    await enterForeground();
    await Promise.all([purchase, vi.advanceTimersByTimeAsync(2000)]);

    expect(isUnlocked()).toBe(true);
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const testPremium = await createTestPremium();
    await testPremium.premium.startEntitlementChecks();
    testPremium.configureStore({ nextPurchaseOutcome: 'pending' });
    await testPremium.premium.buyPremium().catch(getErrorCode);
    return testPremium;
  }

  it('stays pending while the store has not approved it', async () => {
    const { premium, enterForeground } = await startPendingPurchase();

    await enterForeground();

    expect(premium.store.getState().isPurchasePending).toBe(true);
  });

  it('ends on foreground after the store has declined it', async () => {
    const { premium, configureStore, enterForeground } = await startPendingPurchase();
    configureStore({ isPending: false });

    await enterForeground();

    expect(premium.store.getState().isPurchasePending).toBe(false);
  });

  it.each([
    ['refused', false],
    ['cancelled', true],
  ] as const)('after a second purchase that is %s is pending: %s', async (outcome, isPending) => {
    const { premium, configureStore } = await startPendingPurchase();
    configureStore({ nextPurchaseOutcome: outcome });

    await premium.buyPremium().catch(getErrorCode);

    expect(premium.store.getState().isPurchasePending).toBe(isPending);
  });

  it('is still pending after a relaunch at which the store reports nothing', async () => {
    const { configureStore, relaunchCore } = await startPendingPurchase();
    configureStore({ isOffline: true });
    vi.useRealTimers();

    const { premium } = await relaunchCore();

    expect(premium.store.getState().isPurchasePending).toBe(true);
  });

  it('ends after a day in which the store has not confirmed it', async () => {
    const { premium, configureStore, enterForeground } = await startPendingPurchase();
    configureStore({ isOffline: true });
    vi.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);

    await enterForeground();

    expect(premium.store.getState().isPurchasePending).toBe(false);
  });

  it('completes on foreground after its approval', async () => {
    const { premium, configureStore, enterForeground, isUnlocked } = await startPendingPurchase();
    configureStore({ premium: true });

    await enterForeground();

    expect(isUnlocked()).toBe(true);
    expect(premium.store.getState().isPurchasePending).toBe(false);
  });
});

describe('restorePurchase', () => {
  it('unlocks premium that the account owns', async () => {
    const { premium, configureStore, isUnlocked } = await createTestPremium();
    configureStore({ premium: true });

    await premium.restorePurchase();

    expect(isUnlocked()).toBe(true);
  });

  it('rejects when the account owns nothing', async () => {
    const { premium } = await createTestPremium();

    await expect(premium.restorePurchase()).rejects.toMatchObject({ code: 'purchase_not_found' });
  });
});

it.each(['buyPremium', 'restorePurchase'] as const)(
  '%s waits for the user without a timeout',
  async (command) => {
    const { premium, configureStore, isUnlocked } = await createTestPremium();
    configureStore({ premium: true, delayMs: 120_000 });

    await Promise.all([premium[command](), vi.advanceTimersByTimeAsync(120_000)]);

    expect(isUnlocked()).toBe(true);
  },
);
