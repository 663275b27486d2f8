import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createNativeError, installNativeModule } from './nativeBridge';

export const nativeDirectoryAccess = installNativeModule('DirectoryAccess', {
  openDirectory: jest.fn(),
  listDirectory: jest.fn(),
  readDocumentRange: jest.fn(),
  getDocumentUri: jest.fn(),
  async readFileRange(uri, start, length) {
    const path = fileURLToPath(uri);
    if (!existsSync(path)) throw createNativeError('file_not_found');
    return readFileSync(path).toString('base64', start, start + length);
  },
});

export const nativeStoreBilling = installNativeModule('StoreBilling', {
  getPrice: jest.fn(async () => '9,99 €'),
  purchaseProduct: jest.fn(async () => true),
  restorePurchase: jest.fn(async () => false),
  isProductOwned: jest.fn(async () => false),
});

const completionsByTaskId = new Map();

export const nativeBackgroundTask = installNativeModule('BackgroundTask', {
  beginTask: (taskId) => new Promise((resolve) => completionsByTaskId.set(taskId, resolve)),
  endTask: (taskId) => completionsByTaskId.get(taskId)(false),
  expireAllTasks: async () => completionsByTaskId.forEach((complete) => complete(true)),
});
