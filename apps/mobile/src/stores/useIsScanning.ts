import type { LibraryRoot, ScanProgress } from '@linnet/core/scanner';
import { useStore } from 'zustand';
import { useImportStore } from './importStore';
import { useCore } from './useCore';

/** Returns undefined unless the root's scan is running or queued. */
export function useScanProgress(rootId: string | undefined): ScanProgress | undefined {
  return useStore(
    useCore().roots.progressStore,
    (progressByRootId) => progressByRootId[rootId ?? ''],
  );
}

/** A scan that is waiting does not count. */
export function useIsScanningRoot(isMatch: (root: LibraryRoot) => boolean): boolean {
  const { store, progressStore } = useCore().roots;
  const { roots } = useStore(store);
  return useStore(progressStore, (progressByRootId) =>
    roots.some((root) => {
      const progress = progressByRootId[root.id];
      return isMatch(root) && progress !== undefined && !progress.waitReason;
    }),
  );
}

/** True while an import or any scan is running. */
export function useIsScanning(): boolean {
  const isImporting = useImportStore((state) => state.step === 'running');
  return useIsScanningRoot(() => true) || isImporting;
}
