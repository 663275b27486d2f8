import { describe, expect, it } from 'vitest';
import { generateTags } from '../../bench/largeLibrary/generateTags';
import { createPlaylist, searchTracks, seedTracks } from '../../dev/automation/libraryData';
import {
  dragByTouch,
  longPressElement,
  openTab,
  scrollContent,
  tapButton,
  tapRow,
} from '../../dev/automation/phoneActions';
import { openPhone } from './openPhone';

const ROW_HEIGHT = 64;
/** The status bar and the collapsed header. */
const HEADER_BOTTOM = 47 + 56;
const THREE_TRACKS = [
  { title: 'Anchor', artist: 'Bo', albumTitle: 'Harbor', year: 1984 },
  { title: 'Breeze', artist: 'Ana', albumTitle: 'Tide', year: 2011 },
  { title: 'Current', artist: 'Ana', albumTitle: 'Tide', year: 2011 },
];

async function openLibrary(tags = THREE_TRACKS) {
  const { page } = await openPhone({ initialTab: 'Home' });
  await seedTracks(page, tags);
  await openTab(page, 'Songs');
  return page;
}

async function openPlaylist(tags = THREE_TRACKS) {
  const page = await openLibrary(tags);
  const playlistId = await createPlaylist(page, 'Mix', await searchTracks(page));
  await openTab(page, 'Playlists');
  await tapRow(page, 'Mix');
  const listSavedEntryIds = () =>
    page.evaluate(
      async (id) => (await window.linnet.loadCore()).playlists.listEntryIds(id),
      playlistId,
    );
  return { page, listSavedEntryIds };
}

/** Returns the titles of the track rows that are mounted on the current screen. */
function listRowTitles(page) {
  return page
    .getByRole('button', { name: /^Options for/ })
    .evaluateAll((buttons) =>
      buttons.map((button) => button.ariaLabel.replace('Options for ', '')),
    );
}

describe('library tabs', () => {
  it('jumps to the start of a letter from Z to A', async () => {
    const titles = ['Elm', 'Maple', 'Willow'].flatMap((name) =>
      Array.from({ length: 30 }, (_, index) => ({ title: `${name} ${index + 1}` })),
    );
    const page = await openLibrary(titles);
    await tapButton(page, 'Sort and filter');
    await page.getByRole('radio', { name: 'Z to A' }).tap();
    await tapButton(page, 'Done');

    await page.getByRole('slider', { name: 'Alphabet index' }).getByText('M').tap();

    const firstRow = page.getByRole('button', { name: /^Maple 30/ });
    await expect.poll(async () => (await firstRow.boundingBox()).y).toBe(HEADER_BOTTOM);
  });

  it('focuses the search field from the collapsed header', async () => {
    const page = await openLibrary([...THREE_TRACKS, ...generateTags(40)]);
    await page.getByText('43 songs').waitFor();
    await scrollContent(page, 400);

    await tapButton(page, 'Show search');
    await page.keyboard.type('breeze ana');

    await expect.poll(() => listRowTitles(page)).toEqual(['Breeze']);
  });

  it('mounts only the rows near a letter after an alphabet jump', async () => {
    const page = await openLibrary(generateTags(2000));

    await page.getByRole('slider', { name: 'Alphabet index' }).getByText('W').tap();

    await expect.poll(() => listRowTitles(page)).toContain('Wild');
    expect((await listRowTitles(page)).length).toBeLessThan(100);
  });
});

describe('selection', () => {
  it('puts the selected songs in a new playlist', async () => {
    const page = await openLibrary();
    await longPressElement(page.getByRole('button', { name: /^Current/ }));
    await page.getByRole('checkbox', { name: /^Anchor/ }).tap();

    await tapButton(page, 'Add to playlist');
    await tapButton(page, 'New playlist');
    await page.getByLabel('Playlist name').fill('Mix');
    await tapButton(page, 'Create');
    await openTab(page, 'Playlists');
    await tapRow(page, 'Mix');

    await expect.poll(() => listRowTitles(page)).toEqual(['Current', 'Anchor']);
  });
});

describe('a playlist', () => {
  it('saves the order after a drag by touch', async () => {
    const { page, listSavedEntryIds } = await openPlaylist();
    const [first, second, third] = await listSavedEntryIds();

    await dragByTouch(page.getByLabel('Reorder Anchor'), { deltaY: 2.5 * ROW_HEIGHT });

    await expect.poll(listSavedEntryIds).toEqual([second, third, first]);
    expect(await listRowTitles(page)).toEqual(['Breeze', 'Current', 'Anchor']);
  });

  it('scrolls while a dragged row is held at the bottom edge', async () => {
    const { page, listSavedEntryIds } = await openPlaylist(generateTags(40));
    const [first] = await listSavedEntryIds();
    const handle = page.getByLabel(/^Reorder/).first();
    const { y, height } = await handle.boundingBox();
    const deltaY = page.viewportSize().height - y - height;

    await dragByTouch(handle, { deltaY, holdAfterMs: 3000 });

    await expect
      .poll(async () => (await listSavedEntryIds()).indexOf(first))
      .toBeGreaterThan(Math.ceil(deltaY / ROW_HEIGHT));
  });

  it('scrolls when a drag starts outside a handle', async () => {
    const { page } = await openPlaylist(generateTags(40));

    await dragByTouch(page.getByRole('button', { name: /·/ }).nth(5), { deltaY: -400 });

    const heading = page.getByRole('heading', { name: 'Mix' });
    await expect.poll(async () => (await heading.boundingBox()).y).toBeLessThan(0);
  });
});
