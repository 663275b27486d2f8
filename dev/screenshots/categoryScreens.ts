import { updateLibrary } from '../automation/libraryData';
import { openFromHome, tapButton, tapRow } from '../automation/phoneActions';
import { openUsedPhone, visitSampleLibraries } from './sampleLibraries';
import type { ScenarioTools } from './Scenario';
import { captureLoadingAndError, waitUntilLoaded } from './screenStates';

type CategoryNoun = 'Genre' | 'Composer';

/** Captures the list, and the genre or composer `categoryName` of the demo music. */
export async function captureCategoryStates(
  tools: ScenarioTools,
  noun: CategoryNoun,
  categoryName: string,
): Promise<void> {
  const { page } = await openUsedPhone(tools);
  const prefix = noun.toLowerCase();
  const captureState = (suffix: string): Promise<void> =>
    tools.captureScreen({ page }, prefix + suffix);

  await waitUntilLoaded(page);
  await captureLoadingAndError(tools, page, `${prefix}-list`, () => tapButton(page, `${noun}s`));
  await captureState('-list');
  await tapRow(page, categoryName);
  await waitUntilLoaded(page);
  await captureState('');
  await tapButton(page, 'More options');
  await captureState('-menu');
  await page.keyboard.press('Escape');

  await updateLibrary(page, [
    'DELETE FROM trackGenres',
    "DELETE FROM trackCredits WHERE role = 'composer'",
  ]);
  await page.getByText(`${noun} removed`).waitFor();
  await captureState('-removed');
  await tapButton(page, 'Go back');
  await captureState('-list-empty');
}

export function captureCategoryLibraries(tools: ScenarioTools, noun: CategoryNoun): Promise<void> {
  const prefix = noun.toLowerCase();
  return visitSampleLibraries(tools, async (page, libraryName) => {
    await tapButton(page, `${noun}s`);
    await waitUntilLoaded(page);
    await tools.captureScreen({ page }, `${prefix}-list-${libraryName}`);
    await tapRow(page, ' song');
    await waitUntilLoaded(page);
    await tools.captureScreen({ page }, `${prefix}-${libraryName}`);
  });
}

/** Captures the list and its first category while the On this phone filter hides some tracks. */
export async function captureCategoryFilter(
  tools: ScenarioTools,
  noun: CategoryNoun,
): Promise<void> {
  const { page } = await tools.openPhone({ hasDemoMusic: true, isPremium: true });
  const captureState = (suffix: string): Promise<void> =>
    tools.captureScreen({ page }, noun.toLowerCase() + suffix);

  await updateLibrary(page, ["UPDATE tracks SET sourceType = 'webdav' WHERE trackNo % 2 = 0"]);
  await tapButton(page, 'Sort and filter');
  await page.getByRole('switch', { name: 'On this phone' }).tap();
  await tapButton(page, 'Done');
  await openFromHome(page, `${noun}s`);
  await waitUntilLoaded(page);
  await captureState('-list-on-this-phone');
  await tapRow(page, ' song');
  await waitUntilLoaded(page);
  await captureState('-on-this-phone');
  await tapButton(page, 'Back');
  await updateLibrary(page, ["UPDATE tracks SET sourceType = 'webdav'"]);
  await captureState('-list-nothing-on-phone');
}
