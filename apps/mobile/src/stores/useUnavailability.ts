import type { ErrorCode } from '@linnet/core/errors';
import { getUnavailability, type LibraryItem } from '@linnet/core/items';
import { useStore } from 'zustand';
import { useCore } from './useCore';

/** Returns why `item` cannot play now, or null when it can. */
export function useUnavailability(item: LibraryItem): ErrorCode | null {
  return useStore(useCore().availability, (availability) => getUnavailability(item, availability));
}
