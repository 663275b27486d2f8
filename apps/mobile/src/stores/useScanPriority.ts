import type { DirectoryLocation } from '@linnet/core/library';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCore } from './useCore';

/** While the screen has focus, a running scan reads this directory's files first. */
export function useScanPriority({ sourceId, path }: DirectoryLocation): void {
  const { scanner } = useCore();
  useFocusEffect(
    useCallback(() => scanner.prioritizeDirectory({ sourceId, path }), [scanner, sourceId, path]),
  );
}
