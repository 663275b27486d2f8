import Equal from 'lucide-react-native/icons/equal';
import { use, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useManualGesture,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useNativeUi } from '../../hooks/useNativeUi';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { RowPositionContext } from './ReorderList';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', indexOffset: -1 },
  { name: 'moveDown', label: 'Move down', indexOffset: 1 },
];

/** This gesture never activates, so the list's own pan gesture receives the movement. */
function useDragStartGesture(): ManualGesture {
  const { triggerHaptic } = useNativeUi();
  const startDrag = useReorderableDrag();
  const isTouchDown = useSharedValue(false);

  // A busy JavaScript thread can get here after the touch ended, and that drag would never end.
  function startDragIfTouched(): void {
    if (!isTouchDown.get()) return;
    startDrag();
    triggerHaptic();
  }

  return useManualGesture({
    onTouchesDown: () => {
      'worklet';
      isTouchDown.set(true);
      scheduleOnRN(startDragIfTouched);
    },
    onTouchesUp: (event) => {
      'worklet';
      isTouchDown.set(false);
      // A manual gesture does not end with its touch.
      GestureStateManager.fail(event.handlerTag);
    },
  });
}

interface DragHandleProps {
  /** The row's title, for screen readers. */
  title: string;
}

/** Drags its row of a `ReorderList`. Screen readers get Move up and Move down instead. */
export function DragHandle({ title }: DragHandleProps): ReactNode {
  const position = use(RowPositionContext);
  const gesture = useDragStartGesture();
  if (!position) throw new Error('DragHandle requires a ReorderList ancestor');

  const { index, rowCount, onMove } = position;
  const actions = MOVE_ACTIONS.filter(
    ({ indexOffset }) => index + indexOffset >= 0 && index + indexOffset < rowCount,
  );

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const toIndex = index + action.indexOffset;
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${rowCount}`);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${title}`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runAction}
        style={styles.handle}
      >
        <Icon icon={Equal} size={22} color="textTertiary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
