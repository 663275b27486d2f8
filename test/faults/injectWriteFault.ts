import { LinnetError } from '@linnet/core/errors';
import type { PlatformServices } from '@linnet/core/platform';

export type WriteFault = 'termination' | 'full disk';

const WRITE_METHODS = new Set([
  'executeBatch',
  'writeFile',
  'importFile',
  'writeThumbnail',
  'moveFile',
  'deleteFile',
  'downloadFile',
]);

/**
 * Wraps `services` so that `fault` occurs at the write with `writeIndex`. After a termination no
 * storage call ever returns. On a full disk, every later write except a deletion rejects.
 */
export async function injectWriteFault(
  services: PlatformServices,
  fault: WriteFault,
  writeIndex: number,
) {
  let writeCount = 0;
  let reportTermination: () => void;
  const termination = new Promise<void>((resolve) => (reportTermination = resolve));
  const pendingCalls: Promise<unknown>[] = [];

  /** A real write that is interrupted leaves the start of its file. */
  async function leavePartialFile(methodName: string, args: unknown[]) {
    const path = { writeFile: args[0], importFile: args[1], writeThumbnail: args[1] }[methodName];
    if (typeof path === 'string')
      await services.fileStorage.writeFile(path, Buffer.from('partial'));
  }

  async function callMethod(methodName: string, args: unknown[], call: () => Promise<unknown>) {
    const isWrite = WRITE_METHODS.has(methodName);
    if (isWrite && writeCount++ === writeIndex)
      pendingCalls.push(leavePartialFile(methodName, args));
    if (writeCount > writeIndex) {
      await Promise.allSettled(pendingCalls);
      if (fault === 'termination') return new Promise(() => reportTermination());
      if (isWrite && methodName !== 'deleteFile')
        throw new LinnetError('storage_full', 'simulated full disk');
    }
    pendingCalls.push(call());
    return pendingCalls.at(-1);
  }

  function wrapService<Service extends object>(service: Service) {
    const entries = Object.entries(service).map(([name, method]) => [
      name,
      name === 'getUri'
        ? method
        : (...args: unknown[]) => callMethod(name, args, () => method(...args)),
    ]);
    return Object.fromEntries(entries) as Service;
  }

  const database = wrapService(await services.openDatabase());
  return {
    termination,
    hasOccurred: () => writeCount > writeIndex,
    services: {
      ...services,
      openDatabase: async () => database,
      fileStorage: wrapService(services.fileStorage),
      fileDownloader: wrapService(services.fileDownloader),
    },
  };
}
