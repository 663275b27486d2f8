import './backgroundExecution.fake';

import { existsSync, readFileSync, renameSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createNodeDirectoryAccess } from '../../dev/node/nodeDirectoryAccess';
import { createNativeError, installNativeModule } from './nativeBridge';

/** A bookmark is an absolute path. */
export const revokedBookmarks = new Set<string>();

const directories = createNodeDirectoryAccess();

function defineDirectoryMethod(operation) {
  return jest.fn(async (bookmark, ...args) => {
    if (revokedBookmarks.has(bookmark)) throw createNativeError('folder_access_revoked');
    return operation(bookmark, ...args);
  });
}

export const nativeDirectoryAccess = installNativeModule('DirectoryAccess', {
  openDirectory: defineDirectoryMethod(directories.openDirectory),
  listDirectory: defineDirectoryMethod(directories.listDirectory),
  getDocumentUri: defineDirectoryMethod(directories.getPlaybackUri),
  readDocumentRange: defineDirectoryMethod(async (bookmark, documentId, start, length) => {
    const bytes = await directories.readRange(bookmark, documentId, start, start + length);
    return Buffer.from(bytes).toString('base64');
  }),
  renameFile: jest.fn(async (sourcePath, targetPath) => renameSync(sourcePath, targetPath)),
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

export const nativeOpenedFiles = installNativeModule('OpenedFiles', {
  waitForFiles: jest.fn(() => new Promise(() => undefined)),
});

export const nativeOutputSwitcher = installNativeModule('OutputSwitcherAndroid', {
  showDialog: jest.fn(async () => true),
});
