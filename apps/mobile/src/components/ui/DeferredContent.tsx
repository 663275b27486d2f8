import { useDeferredValue, type ReactNode } from 'react';

/**
 * Keeps its previous children on screen while React renders the new ones in short slices, between
 * which touches are handled. A query result would otherwise render a whole screen in one step.
 * It is empty in the commit that mounts it, so the header of a new screen appears at once.
 * A controlled text field must not take its value from above this component.
 */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
