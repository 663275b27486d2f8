import type { Core } from '@linnet/core';
import { createContext, use } from 'react';

export const CoreInstanceContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = use(CoreInstanceContext);
  if (!core) throw new Error('useCore requires a CoreProvider ancestor');
  return core;
}
