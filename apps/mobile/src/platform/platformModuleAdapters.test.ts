import { nativeBackgroundTask } from '../../../../test/libraryFakes/backgroundExecution.fake';
import { createNativeError } from '../../../../test/libraryFakes/nativeBridge';
import {
  nativeDirectoryAccess,
  nativeStoreBilling,
} from '../../../../test/libraryFakes/platformModules.fake';

import { createBackgroundTasksAdapter } from './backgroundTasksAdapter';
import { createBillingAdapter } from './billingAdapter';
import { createDirectoryAccessAdapter } from './files/directoryAccessAdapter';

describe('createDirectoryAccessAdapter', () => {
  const directoryAccess = createDirectoryAccessAdapter();

  it('reads the bytes from start up to end', async () => {
    nativeDirectoryAccess.readDocumentRange.mockImplementation(
      async (_bookmark, _id, start, length) =>
        Buffer.of(0, 255, 128, 7).toString('base64', start, start + length),
    );

    expect([...(await directoryAccess.readRange('bookmark', 'a.flac', 1, 3))]).toEqual([255, 128]);
  });

  it.each([
    ['openDirectory', 'openDirectory', 'folder_access_revoked', 'folder_access_revoked'],
    ['listDirectory', 'listDirectory', 'EUNSPECIFIED', 'file_io_failed'],
    ['readRange', 'readDocumentRange', 'file_io_failed', 'file_io_failed'],
    ['getPlaybackUri', 'getDocumentUri', 'file_not_found', 'file_not_found'],
  ])('%s converts the %s code %s to %s', async (method, nativeMethod, nativeCode, code) => {
    nativeDirectoryAccess[nativeMethod].mockRejectedValueOnce(createNativeError(nativeCode));

    await expect(directoryAccess[method]('bookmark', 'a', 0, 1)).rejects.toMatchObject({
      name: 'LinnetError',
      code,
    });
  });
});

describe('createBillingAdapter', () => {
  const billing = createBillingAdapter();

  it("returns the store's price", async () => {
    expect(await billing.getProduct()).toBe('9,99 €');
  });

  it.each([
    ['buy', 'purchaseProduct', true],
    ['restore', 'restorePurchase', true],
    ['restore', 'restorePurchase', false],
    ['getEntitlement', 'isProductOwned', true],
    ['getEntitlement', 'isProductOwned', false],
  ])('%s reports the %s result %s', async (method, nativeMethod, premium) => {
    nativeStoreBilling[nativeMethod].mockResolvedValueOnce(premium);

    expect(await billing[method]()).toEqual({ premium });
  });

  it.each([
    ['purchase_cancelled', 'purchase_cancelled'],
    ['purchase_pending', 'purchase_pending'],
    ['purchase_refused', 'purchase_refused'],
    ['store_unavailable', 'store_unavailable'],
    ['EUNSPECIFIED', 'store_unavailable'],
  ])('converts the native code %s to %s', async (nativeCode, code) => {
    nativeStoreBilling.purchaseProduct.mockRejectedValueOnce(createNativeError(nativeCode));

    await expect(billing.buy()).rejects.toMatchObject({ name: 'LinnetError', code });
  });
});

describe('createBackgroundTasksAdapter', () => {
  const backgroundTasks = createBackgroundTasksAdapter();

  it('calls onExpire when the OS expires the task', async () => {
    const onExpire = jest.fn();
    backgroundTasks.beginTask('download', onExpire);

    await nativeBackgroundTask.expireAllTasks();

    expect(onExpire).toHaveBeenCalledTimes(1);
  });

  it('ends only the task whose function is called', async () => {
    const expiredNames = [];
    const endDownload = backgroundTasks.beginTask('download', () => expiredNames.push('download'));
    backgroundTasks.beginTask('reconnect', () => expiredNames.push('reconnect'));

    endDownload();
    await nativeBackgroundTask.expireAllTasks();

    expect(expiredNames).toEqual(['reconnect']);
  });
});
