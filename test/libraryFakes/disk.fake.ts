import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const devicePath = fs.mkdtempSync(join(tmpdir(), 'linnet-phone-'));

export const fakeDisk = {
  documentsPath: join(devicePath, 'Documents'),
  cachePath: join(devicePath, 'Caches'),
  isFull: false,
};

beforeEach(() => {
  fakeDisk.isFull = false;
  fs.mkdirSync(fakeDisk.documentsPath, { recursive: true });
  fs.mkdirSync(fakeDisk.cachePath, { recursive: true });
});
afterEach(() => fs.rmSync(devicePath, { recursive: true }));
