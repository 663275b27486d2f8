import type { StoreApi } from 'zustand/vanilla';

/** Observable state that only its owning service can change. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
