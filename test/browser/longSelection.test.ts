import { describe, expect, it } from 'vitest';
import { searchTracks, seedTracks } from '../../dev/automation/libraryData';
import { longPressElement, openTab, tapButton } from '../../dev/automation/phoneActions';
import { openPhone } from './openPhone';

/** More than Select all reads. */
const SONGS = Array.from({ length: 210 }, (_, index) => ({ title: `Song ${index + 100}` }));

async function selectAllTracks({ searchText = '' } = {}) {
  const { page } = await openPhone({ initialTab: 'Home' });
  await seedTracks(page, [...SONGS, { title: 'Anchor' }]);
  await openTab(page, 'Songs');
  await page.getByLabel('Search songs').fill(searchText);
  await page.getByText(searchText ? '210 songs' : '211 songs').waitFor();
  await longPressElement(page.getByText('Song 100'));
  await tapButton(page, 'Select all');
  return page;
}

describe('Select all in a long list', () => {
  it('deletes every song but a deselected one', async () => {
    const page = await selectAllTracks();
    await page.getByText('211 selected').waitFor();
    await page.getByRole('checkbox', { name: /Anchor/ }).tap();

    await tapButton(page, 'More actions');
    await tapButton(page, 'Delete imported songs');
    await page.getByText('Delete 210 imported songs?').waitFor();
    await tapButton(page, 'Delete');
    await page.getByText('210 songs deleted').waitFor();

    expect(await searchTracks(page, 'anchor')).toHaveLength(1);
  });

  it('does not grow when the search is cleared', async () => {
    const page = await selectAllTracks({ searchText: 'song' });
    await page.getByText('210 selected').waitFor();

    await page.getByLabel('Search songs').fill('');

    await expect.poll(() => page.getByRole('checkbox', { name: /Anchor/ }).isChecked()).toBe(false);
  });
});
