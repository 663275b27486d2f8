import { useCallback, useState } from 'react';
import type { ReorderableListDragEndEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

interface DragSnapshot<Value> {
  snapshot: Value;
  onDragStart: () => void;
  onDragEnd: (event: ReorderableListDragEndEvent) => void;
  /** Call it from `onReorder`, which follows the animation after a drag that moved a row. */
  releaseSnapshot: () => void;
}

/** Holds `value` as it was when a drag began, because the list reports the drag by its indexes. */
export function useDragSnapshot<Value extends object>(value: Value): DragSnapshot<Value> {
  const [isDragging, setIsDragging] = useState(false);
  const [snapshot, setSnapshot] = useState<Value | null>(null);
  if (isDragging !== (snapshot !== null)) setSnapshot(isDragging ? value : null);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);
  const onDragEnd = useCallback(({ from, to }: ReorderableListDragEndEvent) => {
    'worklet';
    if (from === to) scheduleOnRN(setIsDragging, false);
  }, []);

  return {
    snapshot: snapshot ?? value,
    onDragStart,
    onDragEnd,
    releaseSnapshot: () => setIsDragging(false),
  };
}
