import { render } from '@testing-library/react-native';
import { BottomBarsHeightContext } from '../../hooks/useContentBottomPadding';
import { FixedHeightList } from './FixedHeightList';

function createList({ renderIndex, rowHeight = 64, barsHeight = 0 }) {
  return (
    <BottomBarsHeightContext value={barsHeight}>
      <FixedHeightList rowCount={1000} rowHeight={rowHeight} renderIndex={renderIndex} />
    </BottomBarsHeightContext>
  );
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [64, 14],
  [240, 4],
])('first mounts one screen of rows that are %i high', (rowHeight, expectedCount) => {
  const renderIndex = jest.fn();

  render(createList({ renderIndex, rowHeight }));

  expect(renderIndex).toHaveBeenCalledTimes(expectedCount);
});

it('renders no row again when the mini player changes its padding', () => {
  const renderIndex = jest.fn();
  const { rerender } = render(createList({ renderIndex }));
  renderIndex.mockClear();

  rerender(createList({ renderIndex, barsHeight: 70 }));

  expect(renderIndex).not.toHaveBeenCalled();
});

it('renders its rows again with a new renderIndex', () => {
  const { rerender } = render(createList({ renderIndex: jest.fn() }));
  const renderIndex = jest.fn();

  rerender(createList({ renderIndex }));

  expect(renderIndex).toHaveBeenCalledWith(0);
});
