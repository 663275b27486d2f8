import type { Settings } from '@linnet/core/settings';
import { useStore } from 'zustand';
import { useCore } from './useCore';

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useStore(useCore().settings.store, select);
}
