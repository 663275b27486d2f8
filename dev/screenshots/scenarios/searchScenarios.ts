import type { Page } from 'playwright-core';
import { createPlaylist, searchTracks } from '../../automation/libraryData';
import { openTab, tapButton } from '../../automation/phoneActions';
import { openUsedPhone, visitSampleLibraries } from '../sampleLibraries';
import type { ScenarioTools } from '../Scenario';
import {
  captureLoadingAndError,
  enlargeText,
  SIZES_WITH_KEYBOARD,
  waitUntilLoaded,
} from '../screenStates';

async function submitSearch(page: Page, searchText: string): Promise<void> {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('searchbox').press('Enter');
}

export async function captureSearchResults(tools: ScenarioTools): Promise<void> {
  const { captureScreen } = tools;
  const { page } = await openUsedPhone(tools);
  await createPlaylist(page, 'Late jazz', await searchTracks(page, 'jazz'));
  await tapButton(page, 'Search');
  await waitUntilLoaded(page);
  await captureLoadingAndError(tools, page, 'search', () => submitSearch(page, 'jazz'));
  await captureScreen({ page }, 'search');
  await submitSearch(page, 'theo');
  await captureScreen({ page }, 'search-keyboard', SIZES_WITH_KEYBOARD);
  await submitSearch(page, 'postcard from the edge of a very long afternoon');
  await captureScreen({ page }, 'search-song');
  await submitSearch(page, 'xylophone');
  await captureScreen({ page }, 'search-no-results');
  await tapButton(page, 'Clear search');
  await captureScreen({ page }, 'search-recent');
  await submitSearch(page, 'vera');
  await enlargeText(page);
  await captureScreen({ page }, 'search-large-text');
}

export async function captureSearchEntry(tools: ScenarioTools): Promise<void> {
  const emptyPhone = await tools.openPhone({ initialTab: 'Home' });
  await tapButton(emptyPhone.page, 'Search');
  await tools.captureScreen(emptyPhone, 'search-empty');

  const { page } = await openUsedPhone(tools);
  await openTab(page, 'Artists');
  await submitSearch(page, 'halvorsen');
  await tools.captureScreen({ page }, 'search-offered');
  await tapButton(page, 'Search everything');
  await waitUntilLoaded(page);
  await tools.captureScreen({ page }, 'search-from-tab');
}

export function captureSearchLibraries(tools: ScenarioTools): Promise<void> {
  return visitSampleLibraries(tools, async (page, name) => {
    await tapButton(page, 'Search');
    await submitSearch(page, 'river');
    await waitUntilLoaded(page);
    await tools.captureScreen({ page }, `search-${name}`);
    if (name !== '50000-songs') return;
    await tapButton(page, 'See all: Songs');
    await waitUntilLoaded(page);
    await tools.captureScreen({ page }, 'search-all-songs');
  });
}
