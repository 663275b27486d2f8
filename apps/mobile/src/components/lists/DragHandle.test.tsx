import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeUiContext } from '../../hooks/useNativeUi';
import { DragHandle } from './DragHandle';
import { RowPositionContext } from './ReorderList';

jest.mock('react-native-reorderable-list', () => ({ useReorderableDrag: jest.fn() }));
jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: ({ children }) => children,
  useManualGesture: jest.fn(),
}));

function renderHandle(index) {
  const onMove = jest.fn();
  render(
    <NativeUiContext value={{ triggerHaptic: jest.fn() }}>
      <RowPositionContext value={{ index, rowCount: 3, onMove }}>
        <DragHandle title="Tide" />
      </RowPositionContext>
    </NativeUiContext>,
  );
  return { onMove, handle: screen.getByLabelText('Reorder Tide') };
}

describe('screen reader actions of a drag handle', () => {
  it.each([
    ['moveUp', 0],
    ['moveDown', 2],
  ])('%s moves the row at index 1 to index %i', (actionName, expectedIndex) => {
    const { handle, onMove } = renderHandle(1);

    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onMove).toHaveBeenCalledWith(1, expectedIndex);
  });

  it.each([
    [0, 'Move down'],
    [2, 'Move up'],
  ])('at index %i, only %s is offered', (index, expectedLabel) => {
    const { handle } = renderHandle(index);

    expect(handle.props.accessibilityActions.map(({ label }) => label)).toEqual([expectedLabel]);
  });
});
