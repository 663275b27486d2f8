import { useStore } from 'zustand';
import { useImportStore } from './importStore';
import { useCore } from './useCore';

/** Returns whether an import or a scan is running. */
export function useIsScanning(): boolean {
  const isImporting = useImportStore((state) => state.step === 'running');
  const isScanningFolder = useStore(useCore().folders.store, ({ folders }) =>
    folders.some((folder) => folder.status === 'scanning'),
  );
  const isScanningServer = useStore(useCore().servers.scanRoots.store, ({ roots }) =>
    roots.some((root) => root.progress !== null),
  );
  return isImporting || isScanningFolder || isScanningServer;
}
