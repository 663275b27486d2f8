import { useCallback, useMemo, useState } from 'react';

export interface LineLayout {
  index: number;
  offset: number;
  length: number;
}

interface LineLayoutOptions {
  lineCount: number;
  /** The height of a line that does not wrap. */
  estimatedHeight: number;
  paddingTop: number;
}

interface LineLayouts {
  getLineLayout: (index: number) => LineLayout;
  recordLineHeight: (index: number, height: number) => void;
}

/**
 * Gives every line an offset, from measured heights where they exist and an estimate elsewhere.
 * A virtualized list can then jump to a line that it has never rendered.
 */
export function useLineLayouts({
  lineCount,
  estimatedHeight,
  paddingTop,
}: LineLayoutOptions): LineLayouts {
  const [measuredHeights, setMeasuredHeights] = useState<ReadonlyMap<number, number>>(new Map());

  const getLineLayout = useMemo(() => {
    const getHeight = (index: number): number => measuredHeights.get(index) ?? estimatedHeight;
    const offsets: number[] = [];
    let nextOffset = paddingTop;
    for (let index = 0; index < lineCount; index++) {
      offsets.push(nextOffset);
      nextOffset += getHeight(index);
    }
    return (index: number) => ({ index, offset: offsets[index] ?? 0, length: getHeight(index) });
  }, [measuredHeights, lineCount, estimatedHeight, paddingTop]);

  const recordLineHeight = useCallback(
    (index: number, height: number) =>
      setMeasuredHeights((heights) =>
        height === (heights.get(index) ?? estimatedHeight)
          ? heights
          : new Map(heights).set(index, height),
      ),
    [estimatedHeight],
  );

  return { getLineLayout, recordLineHeight };
}
