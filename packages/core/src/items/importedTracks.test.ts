import { describe, expect, it } from 'vitest';
import { createSeededCore } from '../../../../test/harness/seededCore';

describe('findImportedTracks', () => {
  it('omits a track of a folder', async () => {
    const { core, itemsByTitle, updateTrack } = await createSeededCore([
      { title: 'A' },
      { title: 'B' },
    ]);
    await updateTrack('B', "sourceType = 'folder'");

    const { trackIds } = await core.items.findImportedTracks([itemsByTitle.A, itemsByTitle.B]);

    expect(trackIds).toEqual([itemsByTitle.A.itemId]);
  });

  it('lists a track once, however often it is referred to', async () => {
    const { core, itemsByTitle } = await createSeededCore([{ title: 'A' }]);

    const { trackIds } = await core.items.findImportedTracks(Array(1000).fill(itemsByTitle.A));

    expect(trackIds).toEqual([itemsByTitle.A.itemId]);
  });

  it.each([
    [['A'], true],
    [['A', 'B'], false],
  ])('for %j gives haveOtherFiles %s when only A has another file', async (titles, expected) => {
    const { core, itemsByTitle, updateTrack } = await createSeededCore([
      { title: 'A' },
      { title: 'B' },
    ]);
    await updateTrack('A', "alternateSourceIds = 'server'");

    const result = await core.items.findImportedTracks(titles.map((title) => itemsByTitle[title]));

    expect(result.haveOtherFiles).toBe(expected);
  });
});
