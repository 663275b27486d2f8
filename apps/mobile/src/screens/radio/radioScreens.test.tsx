import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEV_DEVICE_INFO } from '../../../../../dev/deviceInfo.fake';
import {
  enterText,
  listRowTitles,
  pressButton,
  runAndSettle,
} from '../../../../../test/ui/renderApp';
import { renderHome, renderRadio, setPickedFile } from '../../../../../test/ui/renderRadio';
import { pressButtons } from '../../../../../test/ui/renderWithServer';
import { requestDownload } from '../../components/downloads/downloadActions';
import { openScreen } from '../../navigation/openScreen';
import { runWhenPremium } from '../../navigation/runWhenPremium';

const JAZZ = { name: 'Jazz', url: 'http://radio.test/live' };

describe('the paywall', () => {
  it.each([
    ['ios', 1],
    ['android', 0],
  ] as const)('on %s mentions Family Sharing %i times', async (operatingSystem, expectedCount) => {
    await renderRadio({}, { deviceInfo: { ...DEV_DEVICE_INFO, operatingSystem } });

    expect(screen.queryAllByText(/Family Sharing/)).toHaveLength(expectedCount);
  });

  it('disables Buy until the price has loaded', async () => {
    await renderRadio({ delayMs: 5000 });

    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeDisabled();
  });

  it('loads the price with Retry once the store is back', async () => {
    const { fakes } = await renderRadio({ isOffline: true });
    fakes.billing.store.setState({ isOffline: false });

    await pressButton('Retry');

    expect(screen.getByText('$9.99')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['refused', /^The store declined/],
    ['pending', /waiting for approval/],
  ] as const)('explains a %s purchase', async (nextPurchaseOutcome, expectedText) => {
    await renderRadio({ nextPurchaseOutcome });

    await pressButton('Buy Premium');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the price beside the notice of a pending purchase', async () => {
    await renderRadio({ nextPurchaseOutcome: 'pending' });

    await pressButton('Buy Premium');

    expect(screen.getByText('$9.99')).toBeOnTheScreen();
  });

  it('continues a download that was chosen while locked', async () => {
    const { core } = await renderHome();
    const planDownloads = jest.spyOn(core.downloads, 'planDownloads');
    await runAndSettle(() => requestDownload(core, ['tide']));

    await pressButton('Buy Premium');

    expect(planDownloads).toHaveBeenCalledWith(['tide']);
  });

  it('forgets an action after the user has left it', async () => {
    const { core } = await renderHome();
    const action = jest.fn();
    await runAndSettle(() => runWhenPremium(core, action));
    await pressButton('Back');
    await runAndSettle(() => openScreen('Paywall'));

    await pressButton('Buy Premium');

    expect(action).not.toHaveBeenCalled();
  });

  it('continues to Radio after Restore', async () => {
    const { fakes } = await renderRadio();
    fakes.billing.store.setState({ premium: true });

    await pressButton('Restore purchase');

    expect(screen.getByText('No stations yet')).toBeOnTheScreen();
  });

  it('closes with one Back after a refund on a nested premium screen', async () => {
    const { core } = await renderRadio({ premium: true });
    await pressButton('New station');
    await runAndSettle(() => core.settings.updateSettings({ premium: false }));

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('closes after a purchase when it was opened on its own', async () => {
    await renderHome();
    await pressButton('Settings');
    await pressButton(/Linnet Premium/);

    await pressButton('Buy Premium');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the station form', () => {
  async function submitUrl(url: string) {
    const { core } = await renderRadio({ premium: true });
    await runAndSettle(() => core.radio.addStation(JAZZ, { skipsProbe: true }));
    await pressButton('New station');
    fireEvent.changeText(screen.getByLabelText('Stream address'), url);
    await pressButton('Save station');
  }

  it.each([
    ['radio.test', /starts with http/],
    [JAZZ.url, 'Station already added'],
    ['http://down.test/live', /can’t be reached/],
  ])('explains why %s was not saved', async (url, expectedText) => {
    await submitUrl(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('saves an unreachable station on request', async () => {
    await submitUrl('http://down.test/live');

    await pressButton('Save without checking');

    expect(screen.getByLabelText('Options for down.test')).toBeOnTheScreen();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderRadio({ premium: true });
    await pressButton('New station');
    await enterText('Name', 'Night FM');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night FM');
  });

  it('closes without saving after Discard', async () => {
    await submitUrl('http://down.test/live');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('1 station')).toBeOnTheScreen();
  });
});

describe('a corrected list', () => {
  it('updates the name of a saved station', async () => {
    const { core, fakes } = await renderRadio({ premium: true });
    await runAndSettle(() => core.radio.addStation(JAZZ, { skipsProbe: true }));
    await setPickedFile(fakes, 'list.m3u', `#EXTINF:-1,Soul\n${JAZZ.url}`);
    await pressButton('Import stations');

    fireEvent.press(await screen.findByRole('switch', { name: /Update names/ }));
    await pressButton('Update 1 name');

    expect(await screen.findByLabelText('Options for Soul')).toBeOnTheScreen();
  });
});

describe('a saved station', () => {
  async function renderSavedStation() {
    const { core } = await renderRadio({ premium: true });
    await runAndSettle(() => core.radio.addStation(JAZZ, { skipsProbe: true }));
    await screen.findByText('Jazz');
  }

  it('becomes a favorite with its star', async () => {
    await renderSavedStation();

    await pressButton('Add Jazz to Favorites');

    expect(screen.getByLabelText('Remove Jazz from Favorites')).toBeOnTheScreen();
  });

  it('shows its new name when it is edited a second time', async () => {
    await renderSavedStation();
    await pressButton('Options for Jazz');
    await pressButton('Edit station');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Soul');
    await pressButton('Save station');

    await pressButton('Options for Soul');
    await pressButton('Edit station');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soul');
  });

  it('stays when its deletion is cancelled', async () => {
    await renderSavedStation();
    await pressButton('Options for Jazz');

    await pressButton('Delete station');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Options for Jazz')).toBeOnTheScreen();
  });
});

it('deletes every station that a search finds, and no other', async () => {
  const { core } = await renderRadio({ premium: true });
  const addStation = (name: string, url: string) =>
    runAndSettle(() => core.radio.addStation({ name, url }, { skipsProbe: true }));
  await addStation('Harbor FM', 'http://radio.test/1');
  await addStation('Low Tide Radio', 'http://radio.test/2');
  await addStation('Harbor Classics', 'http://radio.test/3');
  await enterText('Search stations', 'harbor');
  await screen.findByText('2 stations');
  await pressButton('Select');
  await pressButton('Select all');

  await pressButtons('Delete', 'Delete', 'Clear search');

  await waitFor(() => expect(listRowTitles()).toEqual(['Low Tide Radio']));
});
