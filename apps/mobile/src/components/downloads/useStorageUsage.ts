import type { StorageUsage } from '@linnet/core/transfers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCore } from '../../stores/useCore';
import { useDownloadQuery } from './useDownloadQuery';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const load = useCore().downloads.measureStorageUsage;
  return useDownloadQuery({
    key: ['storageUsage'],
    topics: ['downloads', 'tracks', 'storage'],
    load,
  });
}
