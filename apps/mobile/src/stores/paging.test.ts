import { getPreloadIndex } from './paging';

describe('getPreloadIndex', () => {
  it.each([
    ['the next page near the end of a page', 45, 1000, 60],
    ['the previous page near the start of a page', 134, 1000, 119],
    ['nothing in the middle of a page', 90, 1000, null],
    ['nothing beyond the last row', 45, 60, null],
    ['no copy of the first page, which the list holds', 74, 1000, null],
  ])('loads %s', (_, index, rowCount, expectedIndex) => {
    expect(getPreloadIndex(index, rowCount)).toBe(expectedIndex);
  });
});
