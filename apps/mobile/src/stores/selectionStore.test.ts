import { createPlayableList } from '@linnet/core/items';
import { countSelectedItems, loadSelectedItems, MAX_EXAMINED_ITEM_COUNT } from './Selection';
import {
  endSelection,
  getSelection,
  selectAll,
  setSelectionSource,
  startSelection,
  toggleSelection,
  useSelectionStore,
} from './selectionStore';

jest.mock('@react-navigation/native', () => ({}));
jest.mock('./toasts', () => ({}));

const TIDE = { itemType: 'track', itemId: 'tide' };
const HARBOR = { itemType: 'track', itemId: 'harbor' };

const LONG_LIST = Array.from({ length: MAX_EXAMINED_ITEM_COUNT + 50 }, (_, index) => ({
  itemType: 'track',
  itemId: `track${index}`,
}));

function showList(items, filterKey = '') {
  const source = createPlayableList('Songs', items);
  setSelectionSource({ source, filterKey, extraCommands: [] });
  return source;
}

function listSelectedItems() {
  return loadSelectedItems(getSelection(useSelectionStore.getState()));
}

function getSelectedCount() {
  return countSelectedItems(getSelection(useSelectionStore.getState()));
}

function waitForNextState() {
  return new Promise((resolve) => useSelectionStore.subscribe(resolve));
}

beforeEach(() => {
  endSelection();
  showList([TIDE, HARBOR]);
});

describe('selection', () => {
  it('drops an item that is toggled twice', async () => {
    toggleSelection(TIDE);
    toggleSelection(HARBOR);
    toggleSelection(TIDE);

    expect(await listSelectedItems()).toEqual([HARBOR]);
  });

  it('keeps two occurrences of one item apart', async () => {
    toggleSelection({ ...TIDE, entryId: 1 });
    toggleSelection({ ...TIDE, entryId: 2 });

    expect(await listSelectedItems()).toHaveLength(2);
  });

  it('keeps an item that the search hides after Select all', async () => {
    toggleSelection(HARBOR);
    showList([TIDE], 'tide');

    await selectAll();

    expect(await listSelectedItems()).toEqual([TIDE, HARBOR]);
  });

  it('stays ended when Select all finishes after Done', async () => {
    startSelection();
    const pendingSelection = selectAll();

    endSelection();
    await pendingSelection;

    expect(useSelectionStore.getState().selectedItems).toBeNull();
  });
});

describe('Select all in a long list', () => {
  let source;

  beforeEach(async () => {
    source = showList(LONG_LIST);
    jest.spyOn(source, 'loadItems');
    toggleSelection(LONG_LIST.at(-1));
    await selectAll();
  });

  it('reads only the start of the list', () => {
    expect(source.loadItems.mock.calls).toEqual([[{ offset: 0, limit: MAX_EXAMINED_ITEM_COUNT }]]);
  });

  it('gives a command every item in list order', async () => {
    expect(await listSelectedItems()).toEqual(LONG_LIST);
  });

  it('omits a deselected item', async () => {
    toggleSelection(LONG_LIST.at(-1));

    expect(await listSelectedItems()).toEqual(LONG_LIST.slice(0, -1));
  });

  it('does not count a deselected item', () => {
    toggleSelection(LONG_LIST[0]);

    expect(getSelectedCount()).toBe(LONG_LIST.length - 1);
  });

  it('includes an item that is selected again', async () => {
    toggleSelection(LONG_LIST[0]);
    toggleSelection(LONG_LIST[0]);

    expect(await listSelectedItems()).toEqual(LONG_LIST);
  });

  it('counts an item that a scan adds to the list', () => {
    showList([...LONG_LIST, TIDE]);

    expect(getSelectedCount()).toBe(LONG_LIST.length + 1);
  });

  it('keeps its items when the search changes', async () => {
    toggleSelection(LONG_LIST[0]);

    showList([TIDE], 'tide');
    await waitForNextState();

    expect(await listSelectedItems()).toEqual(LONG_LIST.slice(1));
  });

  it('adds the results of a later search', async () => {
    showList([TIDE], 'tide');

    await selectAll();

    expect(await listSelectedItems()).toEqual([TIDE, ...LONG_LIST]);
  });
});
