import { createPlayableList } from '@linnet/core/items';
import {
  endSelection,
  selectAll,
  startSelection,
  toggleSelection,
  useSelectionStore,
} from './selectionStore';

jest.mock('@react-navigation/native', () => ({}));

const TIDE = { itemType: 'track', itemId: 'tide' };
const HARBOR = { itemType: 'track', itemId: 'harbor' };

function listSelectedItems() {
  return [...useSelectionStore.getState().selectedItems.values()];
}

beforeEach(() =>
  useSelectionStore.setState({ source: createPlayableList('Songs', [TIDE]), selectedItems: null }),
);

describe('selection', () => {
  it('drops an item that is toggled twice', () => {
    toggleSelection(TIDE);
    toggleSelection(HARBOR);
    toggleSelection(TIDE);

    expect(listSelectedItems()).toEqual([HARBOR]);
  });

  it('keeps two occurrences of one item apart', () => {
    toggleSelection({ ...TIDE, entryId: 1 });
    toggleSelection({ ...TIDE, entryId: 2 });

    expect(listSelectedItems()).toHaveLength(2);
  });

  it('keeps an item that the search hides after Select all', async () => {
    toggleSelection(HARBOR);

    await selectAll();

    expect(listSelectedItems()).toEqual([TIDE, HARBOR]);
  });

  it('stays ended when Select all finishes after Done', async () => {
    startSelection();
    const pendingSelection = selectAll();

    endSelection();
    await pendingSelection;

    expect(useSelectionStore.getState().selectedItems).toBeNull();
  });
});
