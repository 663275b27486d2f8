import type { ErrorCode } from '@linnet/core/errors/errorCodes';
import { getUnavailability } from '@linnet/core/library/availability';
import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import { useStore } from 'zustand';
import { useCore } from './useCore';

/** Returns why `item` cannot play now, or null when it can. */
export function useUnavailability(item: LibraryItem): ErrorCode | null {
  return useStore(useCore().availability, (availability) => getUnavailability(item, availability));
}
