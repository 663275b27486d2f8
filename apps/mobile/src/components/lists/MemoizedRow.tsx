import { memo, type ReactNode } from 'react';

interface MemoizedRowProps {
  index: number;
  renderIndex: (index: number) => ReactNode;
}

/** Renders with the owner of `renderIndex`, and not when its list scrolls or changes its padding. */
export const MemoizedRow = memo(function MemoizedRow({
  index,
  renderIndex,
}: MemoizedRowProps): ReactNode {
  return renderIndex(index);
});
